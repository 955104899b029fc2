package api

import (
	"slices"
	"strconv"
)

// flowBlockProperties are the properties of a flow that hold a trigger or a list of blocks.
var flowBlockProperties = []string{"trigger", "blocks", "thenBlocks", "elseBlocks"}

// findFlowBlockID returns the id of the innermost flow block or trigger on path in a decoded JSON
// document, or the empty string. It skips a block that has no id.
func findFlowBlockID(document any, path []string) (blockID string) {
	value, property := document, ""
	for _, segment := range path {
		switch parent := value.(type) {
		case map[string]any:
			if id, _ := parent["id"].(string); id != "" && slices.Contains(flowBlockProperties, property) {
				blockID = id
			}
			value, property = parent[segment], segment
		case []any:
			index, _ := strconv.Atoi(segment) // The validator produced the index from this array.
			value = parent[index]
		}
	}
	return blockID
}
