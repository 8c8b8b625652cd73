package importer

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// passageGroups holds the rows of each passage in file order, by passage id. Rejected rows count,
// so that correcting one later does not renumber the others.
type passageGroups map[uuid.UUID][]*RowResult

func groupByPassage(rows []*RowResult, subjectCode string) passageGroups {
	groups := passageGroups{}
	for _, row := range rows {
		if passageID := row.Content.ComputePassageID(subjectCode); passageID != nil {
			groups[*passageID] = append(groups[*passageID], row)
		}
	}
	return groups
}

// nameClozeQuestions gives a question without a stem the number of its blank.
func nameClozeQuestions(groups passageGroups) {
	for _, rows := range groups {
		for index, row := range rows {
			if row.Content.Stem == "" {
				row.Content.Stem = fmt.Sprintf("(%d)", cmp.Or(row.Content.PassageIndex, index+1))
			}
		}
	}
}

func assignPassageIndexes(db *gorm.DB, scope importScope, groups passageGroups) error {
	if len(groups) == 0 {
		return nil
	}
	members, err := findGroupMembers(db, scope, slices.Collect(maps.Keys(groups)))
	if err != nil {
		return err
	}
	membersByPassage := map[uuid.UUID][]groupMember{}
	for _, member := range members {
		membersByPassage[member.PassageID] = append(membersByPassage[member.PassageID], member)
	}
	for passageID, rows := range groups {
		numberGroup(rows, membersByPassage[passageID])
	}
	return nil
}

// numberGroup follows the file's order when the file holds the whole group. Otherwise stored
// questions keep their index and new ones take the free indexes. A stated index always stands.
func numberGroup(rows []*RowResult, members []groupMember) {
	isInFile := map[uuid.UUID]bool{}
	isTaken := map[int]bool{}
	for _, row := range rows {
		isInFile[row.QuestionID] = true
		isTaken[row.Content.PassageIndex] = true
	}
	indexesByID := map[uuid.UUID]int{}
	if slices.ContainsFunc(members, func(member groupMember) bool { return !isInFile[member.ID] }) {
		for _, member := range members {
			indexesByID[member.ID], isTaken[member.PassageIndex] = member.PassageIndex, true
		}
	}
	freeIndex := 1
	for _, row := range rows {
		for isTaken[freeIndex] {
			freeIndex++
		}
		index := cmp.Or(row.Content.PassageIndex, indexesByID[row.QuestionID], freeIndex)
		row.Content.PassageIndex, indexesByID[row.QuestionID], isTaken[index] = index, index, true
	}
}
