package plan

import (
	"cmp"
	"slices"
)

// apportion divides total in proportion to weights by the largest remainder method, so the
// result sums to total exactly. Ties go to the lower index. Weights must be positive.
func apportion(total int, weights []int) []int {
	weightSum := 0
	for _, weight := range weights {
		weightSum += weight
	}

	portions := make([]int, len(weights))
	indexes := make([]int, len(weights))
	unassigned := total
	for index, weight := range weights {
		portions[index] = total * weight / weightSum
		indexes[index] = index
		unassigned -= portions[index]
	}

	slices.SortStableFunc(indexes, func(left, right int) int {
		return cmp.Compare(total*weights[right]%weightSum, total*weights[left]%weightSum)
	})
	for _, index := range indexes[:unassigned] {
		portions[index]++
	}
	return portions
}

// roundPercent returns percent of total, rounded half up.
func roundPercent(total, percent int) int {
	return (total*percent + 50) / 100
}
