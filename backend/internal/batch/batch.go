// Package batch merges concurrent calls into one round trip to PostgreSQL or Redis.
package batch

import (
	"context"
	"fmt"
	"runtime/debug"
	"slices"
	"sync"
	"time"
)

const (
	maxSize = 256
	timeout = 10 * time.Second
	// collectionDelay lets a batch fill. It applies only after a batch of several calls, so
	// sequential calls never wait.
	collectionDelay = 2 * time.Millisecond
)

// Processor returns one output per input, in the same order. Its error fails every call of the
// batch, so a failure that concerns one input belongs in that input's output.
type Processor[Input, Output any] func(context.Context, []Input) ([]Output, error)

// Runner processes one batch at a time, in call order. A batch starts after its calls were made,
// so it sees everything that was committed before them.
type Runner[Input, Output any] struct {
	process Processor[Input, Output]

	mutex        sync.Mutex
	pending      []*call[Input, Output]
	isRunning    bool
	previousSize int
}

type call[Input, Output any] struct {
	ctx    context.Context
	input  Input
	output Output
	err    error
	done   chan struct{}
}

// NewRunner returns a Runner, which has no goroutine while it is idle.
func NewRunner[Input, Output any](process Processor[Input, Output]) *Runner[Input, Output] {
	return &Runner[Input, Output]{process: process}
}

// Do adds input to the next batch and waits for its output. When ctx ends first, the input may
// still be processed.
func (r *Runner[Input, Output]) Do(ctx context.Context, input Input) (output Output, err error) {
	added := &call[Input, Output]{ctx: ctx, input: input, done: make(chan struct{})}
	r.mutex.Lock()
	r.pending = append(r.pending, added)
	if !r.isRunning {
		r.isRunning = true
		go r.runBatches()
	}
	r.mutex.Unlock()

	select {
	case <-added.done:
		return added.output, added.err
	case <-ctx.Done():
		return output, ctx.Err()
	}
}

func (r *Runner[Input, Output]) runBatches() {
	for r.continueRunning() {
		if r.previousSize > 1 {
			time.Sleep(collectionDelay)
		}
		calls := r.takeCalls()
		if r.previousSize = len(calls); len(calls) == 0 {
			continue
		}
		outputs, err := r.processCalls(calls)
		for index, finished := range calls {
			if finished.err = err; err == nil {
				finished.output = outputs[index]
			}
			close(finished.done)
		}
	}
}

func (r *Runner[Input, Output]) continueRunning() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isRunning = len(r.pending) > 0
	return r.isRunning
}

// takeCalls removes the oldest calls from the queue, and returns those whose callers still wait.
func (r *Runner[Input, Output]) takeCalls() []*call[Input, Output] {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	calls := slices.Clone(r.pending[:min(len(r.pending), maxSize)])
	r.pending = slices.Delete(r.pending, 0, len(calls))
	return slices.DeleteFunc(calls, func(c *call[Input, Output]) bool { return c.ctx.Err() != nil })
}

func (r *Runner[Input, Output]) processCalls(calls []*call[Input, Output]) (outputs []Output, err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("batch panicked: %v\n%s", value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(context.WithoutCancel(calls[0].ctx), timeout)
	defer cancel()

	inputs := make([]Input, len(calls))
	for index, c := range calls {
		inputs[index] = c.input
	}
	return r.process(ctx, inputs)
}
