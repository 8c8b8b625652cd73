package export

import (
	"errors"
	"strconv"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/parse"
)

const helpColumnWidth = 110

var helpLines = []bank.Name{
	{Zh: "在“题目 Questions”表中每行填一道题。只有题干和答案必填。", En: "Write one question per row on the Questions sheet. Only stem and answer are required."},
	{Zh: "题目ID：新题留空。导出的行保留此列，修改后再导入即更新原题。", En: "questionId: leave empty for a new question. Keep it in an exported row to update that question."},
	{Zh: "科目、小题序号：由导出填写，可以留空。", En: "subject, passageIndex: filled in by an export; may be empty."},
	{Zh: "章节：从下方列表复制。留空的题目归入“未分类”。", En: "chapter: copy one from the list below. A question without one goes under Unsorted."},
	{Zh: "题型：单选题、多选题、判断题、填空题或简答题。", En: "type: single, multi, true/false, fill or written."},
	{Zh: "材料：同一篇材料的每道小题都填相同的文字，或合并单元格，或写“同上”。完形填空用 __1__ 标出第 1 空。", En: "passage: repeat the text in each of its rows, merge the cells, or write \"ditto\". A cloze marks blank 1 as __1__."},
	{Zh: "答案：选择题填字母，如 B 或 ABD；判断题填“对”或“错”；简答题填参考答案。", En: "answer: letters such as B or ABD for a choice, true or false for true/false, the model answer for a written question."},
	{Zh: "填空题：题干用 ____ 标空。多个空用分号隔开，同一空的多种写法用“或”隔开，如：栈或堆栈；队列", En: "Fill-in: mark each blank in the stem with ____. Separate blanks with ; and alternatives with |, as in: stack | LIFO; queue"},
	{Zh: "公式写在 $…$ 中，如 $\\frac{1}{2}$。", En: "Write a formula between dollar signs, as in $\\frac{1}{2}$."},
	{Zh: "图片：插入图片，把它的左上角放在所属的材料、题干、选项或解析单元格内。", En: "Pictures: insert one with its top left corner inside the passage, stem, option or explanation cell."},
}

// AddHelp adds a sheet of instructions in language, followed by the chapter paths that rows may use.
func (w *Workbook) AddHelp(language string, chapterPaths []string) error {
	const sheet = parse.HelpSheetName
	if _, err := w.file.NewSheet(sheet); err != nil {
		return err
	}
	var lines []string
	for _, line := range helpLines {
		lines = append(lines, Localize(line, language))
	}
	return errors.Join(
		w.file.SetColWidth(sheet, "A", "A", helpColumnWidth),
		w.file.SetSheetCol(sheet, "A1", &lines),
		w.file.SetSheetCol(sheet, "A"+strconv.Itoa(len(lines)+2), &chapterPaths),
	)
}

// Localize returns name in language, "en" or "zh".
func Localize(name bank.Name, language string) string {
	if language == parse.LanguageChinese {
		return name.Zh
	}
	return name.En
}
