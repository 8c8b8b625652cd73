package importer

import (
	"regexp"

	"github.com/google/uuid"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/export"
	"ashore/internal/bank/importer/parse"
)

// chapterNumberPattern matches the "第一章" or "1.2" that editors put before a name in a path.
var chapterNumberPattern = regexp.MustCompile(`第[一二三四五六七八九十\d]+(部分|[篇章节])|(^|[/>])\s*\d+(\.\d+)*[.、\s]`)

// chapterIndex finds chapters by "Parent/Child" or by a unique name, in either language. Keys hold only
// letters and digits, so any separator works and a name may contain one ("I/O").
type chapterIndex struct {
	// idsByKey holds uuid.Nil for a name that several chapters share.
	idsByKey map[string]uuid.UUID
}

func newChapterIndex(chapters []bank.Chapter) chapterIndex {
	index := chapterIndex{idsByKey: map[string]uuid.UUID{}}
	names := getChapterNames(chapters)
	for _, chapter := range chapters {
		if chapter.ParentID != nil {
			for _, name := range []string{chapter.Name.Zh, chapter.Name.En} {
				index.add(name, chapter.ID)
				index.add(names[*chapter.ParentID].Zh+name, chapter.ID)
				index.add(names[*chapter.ParentID].En+name, chapter.ID)
			}
		}
	}
	// A top-level name is a whole path, so it wins over a child of the same name.
	for _, chapter := range chapters {
		if chapter.ParentID == nil {
			index.idsByKey[parse.ToKey(chapter.Name.Zh)] = chapter.ID
			index.idsByKey[parse.ToKey(chapter.Name.En)] = chapter.ID
		}
	}
	return index
}

func (c chapterIndex) add(path string, id uuid.UUID) {
	key := parse.ToKey(path)
	if otherID, isTaken := c.idsByKey[key]; isTaken && otherID != id {
		id = uuid.Nil
	}
	c.idsByKey[key] = id
}

// findChapter returns uuid.Nil unless path names exactly one chapter.
func (c chapterIndex) findChapter(path string) uuid.UUID {
	if id, ok := c.idsByKey[parse.ToKey(path)]; ok {
		return id
	}
	return c.idsByKey[parse.ToKey(chapterNumberPattern.ReplaceAllString(path, ""))]
}

func getChapterNames(chapters []bank.Chapter) map[uuid.UUID]bank.Name {
	names := make(map[uuid.UUID]bank.Name, len(chapters))
	for _, chapter := range chapters {
		names[chapter.ID] = chapter.Name
	}
	return names
}

// formatChapterPath returns the "Parent/Child" path that findChapter reads.
func formatChapterPath(chapter bank.Chapter, names map[uuid.UUID]bank.Name, language string) string {
	name := export.Localize(chapter.Name, language)
	if chapter.ParentID == nil {
		return name
	}
	return export.Localize(names[*chapter.ParentID], language) + "/" + name
}
