package batch_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/batch"
)

// echoProcessor returns its inputs after one second, and records each batch.
type echoProcessor struct{ batches [][]int }

func (p *echoProcessor) process(_ context.Context, inputs []int) ([]int, error) {
	p.batches = append(p.batches, inputs)
	time.Sleep(time.Second)
	return inputs, nil
}

// callInOrder starts one call per input while the first is processed, and returns the outputs.
func callInOrder(ctx context.Context, runner *batch.Runner[int, int], inputs ...int) []int {
	outputs := make([]int, len(inputs))
	var group sync.WaitGroup
	for index, input := range inputs {
		group.Go(func() { outputs[index], _ = runner.Do(ctx, input) })
		synctest.Wait()
	}
	group.Wait()
	return outputs
}

func TestCallsDuringBatchShareNextBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var processor echoProcessor

		callInOrder(t.Context(), batch.NewRunner(processor.process), 1, 2, 3)

		assert.Equal(t, [][]int{{1}, {2, 3}}, processor.batches)
	})
}

func TestEachCallGetsItsOwnOutput(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		inputs := make([]int, 600)
		for index := range inputs {
			inputs[index] = index
		}

		outputs := callInOrder(t.Context(), batch.NewRunner(new(echoProcessor).process), inputs...)

		assert.Equal(t, inputs, outputs)
	})
}

func TestSequentialCallsAreNotDelayed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := batch.NewRunner(new(echoProcessor).process)
		start := time.Now()

		callInOrder(t.Context(), runner, 1)
		callInOrder(t.Context(), runner, 2)

		assert.Equal(t, 2*time.Second, time.Since(start))
	})
}

func TestExpiredCallIsNotProcessed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var processor echoProcessor
		runner := batch.NewRunner(processor.process)
		ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
		defer cancel()

		callInOrder(ctx, runner, 1, 2)
		callInOrder(t.Context(), runner, 3)

		assert.Equal(t, [][]int{{1}, {3}}, processor.batches)
	})
}

func TestErrorReachesCaller(t *testing.T) {
	expected := errors.New("connection refused")
	runner := batch.NewRunner(func(context.Context, []int) ([]int, error) { return nil, expected })

	_, err := runner.Do(t.Context(), 1)

	require.ErrorIs(t, err, expected)
}

func TestPanicBecomesError(t *testing.T) {
	runner := batch.NewRunner(func(context.Context, []int) ([]int, error) { panic("index out of range") })

	_, err := runner.Do(t.Context(), 1)

	require.ErrorContains(t, err, "index out of range")
}
