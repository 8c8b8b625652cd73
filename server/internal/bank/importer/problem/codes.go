package problem

// Errors that refuse the whole file.
const (
	FileTooLarge      Code = "file_too_large"
	UnzippedTooLarge  Code = "unzipped_too_large"
	TooManyRows       Code = "too_many_rows"
	FormatUnsupported Code = "format_unsupported"
	WorkbookDamaged   Code = "workbook_damaged"
	EncodingMismatch  Code = "encoding_mismatch"
	HeaderMissing     Code = "header_missing"
	HeaderIncomplete  Code = "header_incomplete"
	HeaderRepeated    Code = "header_repeated"
	NoQuestions       Code = "no_questions"
)

// Errors that reject one row.
const (
	QuoteMismatch       Code = "quote_mismatch"
	TooManyCells        Code = "too_many_cells"
	CellIsDate          Code = "cell_is_date"
	CellIsError         Code = "cell_is_error"
	CellLostDigits      Code = "cell_lost_digits"
	PictureMisplaced    Code = "picture_misplaced"
	PictureMissing      Code = "picture_missing"
	PictureUnsupported  Code = "picture_unsupported"
	IDInvalid           Code = "id_invalid"
	IDElsewhere         Code = "id_elsewhere"
	TypeUnknown         Code = "type_unknown"
	StemMissing         Code = "stem_missing"
	PassageMissing      Code = "passage_missing"
	OptionsMissing      Code = "options_missing"
	OptionMissing       Code = "option_missing"
	OptionsUnexpected   Code = "options_unexpected"
	AnswerMissing       Code = "answer_missing"
	AnswerUnreadable    Code = "answer_unreadable"
	AnswerNotAnOption   Code = "answer_not_an_option"
	AnswerNotSingle     Code = "answer_not_single"
	AnswerRepeated      Code = "answer_repeated"
	BlankCountMismatch  Code = "blank_count_mismatch"
	PointsInvalid       Code = "points_invalid"
	YearInvalid         Code = "year_invalid"
	PassageIndexInvalid Code = "passage_index_invalid"
	ContentInvalid      Code = "content_invalid"
	RowConflict         Code = "row_conflict"
)

// Warnings: the import goes on, and says what it did.
const (
	HeaderUnknown    Code = "header_unknown"
	ColumnUnnamed    Code = "column_unnamed"
	SheetSkipped     Code = "sheet_skipped"
	SheetHidden      Code = "sheet_hidden"
	RowSkipped       Code = "row_skipped"
	RowRepeated      Code = "row_repeated"
	NumberRounded    Code = "number_rounded"
	ControlCharacter Code = "control_character"
	AnswerSplit      Code = "answer_split"
	ChapterUnknown   Code = "chapter_unknown"
	FigureMissing    Code = "figure_missing"
	SubjectSkipped   Code = "subject_skipped"
	QuestionRetired  Code = "question_retired"
)

var messages = map[Code]string{
	FileTooLarge:      "The file is larger than {limit} MB. Split it into smaller files.",
	UnzippedTooLarge:  "The workbook unzips to more than {limit} MB. Split it into smaller files.",
	TooManyRows:       "The file has more than {limit} rows. Split it into smaller files.",
	FormatUnsupported: "This is not an XLSX, CSV, TSV or text file. Save an .xls or password-protected workbook as a plain .xlsx, and a Word document as plain text.",
	WorkbookDamaged:   "The workbook is damaged ({value}). Open it in Excel and save it again.",
	EncodingMismatch:  "Line {line} is not valid {encoding}. Chinese Excel saves CSV as GBK: read such a file with --encoding gb18030, or save it as CSV UTF-8.",
	HeaderMissing:     "No header row or numbered question was found. The first row reads: {value}. Accepted headers: {accepted}.",
	HeaderIncomplete:  "The header has no {missing} column. Unknown headers: {value}. Accepted headers: {accepted}.",
	HeaderRepeated:    "The headers \"{first}\" and \"{value}\" name the same column. Remove or rename one.",
	NoQuestions:       "The file has no questions.",

	QuoteMismatch:       "A quoted cell is not closed, or holds a quotation mark that is not doubled.",
	TooManyCells:        "The row has {count} cells and the header has {expected}. Put quotation marks around a cell that holds the separator.",
	CellIsDate:          "\"{value}\" looks like a fraction or ratio that Excel turned into a date or time. Format the cell as Text, type it again and save as XLSX.",
	CellIsError:         "The cell holds the spreadsheet error {value}. Format the cell as Text and type it again.",
	CellLostDigits:      "Excel shortened a long number to \"{value}\". Format the cell as Text and type it again.",
	PictureMisplaced:    "A picture is outside the passage, stem, option and explanation cells. Move its top left corner into the cell that it belongs to.",
	PictureMissing:      "The cell refers to a WPS picture that the file does not hold. Insert the picture again and save as XLSX.",
	PictureUnsupported:  "The picture must be a PNG, JPEG, GIF or WebP file of at most {limit} MB and 25 megapixels.",
	IDInvalid:           "\"{value}\" is not a question id. Leave the cell empty for a new question.",
	IDElsewhere:         "Question {value} belongs to another subject or course. Leave the cell empty to import a copy.",
	TypeUnknown:         "\"{value}\" is not a question type. Use single, multi, true/false, fill or written (单选题, 多选题, 判断题, 填空题, 简答题).",
	StemMissing:         "The stem is empty.",
	PassageMissing:      "\"{value}\" refers to the passage above, but the row above has none.",
	OptionsMissing:      "A choice question needs at least two options.",
	OptionMissing:       "Option {value} is empty, but a later option is not.",
	OptionsUnexpected:   "A fill-in or written question cannot have options. Change the type or clear the options.",
	AnswerMissing:       "The answer is empty.",
	AnswerUnreadable:    "\"{value}\" is not an answer to this question. Use option letters such as B or ABD.",
	AnswerNotAnOption:   "The answer names option {value}, but the last option is {last}.",
	AnswerNotSingle:     "A single-choice question has one answer, but this one has {value}.",
	AnswerRepeated:      "Line {value} gives a second answer. Start each question with its number, such as \"2.\".",
	BlankCountMismatch:  "The question has {expected} blank(s) and the cell has {count}. Separate blanks with a semicolon.",
	PointsInvalid:       "\"{value}\" is not a number of points above zero.",
	YearInvalid:         "\"{value}\" is not a four-digit year.",
	PassageIndexInvalid: "\"{value}\" is not a position in a passage.",
	ContentInvalid:      "The question is not valid: {value}.",
	RowConflict:         "Row {row} holds the same question with different content.",

	HeaderUnknown:    "The column \"{value}\" is not known and is ignored. Accepted headers: {accepted}.",
	ColumnUnnamed:    "Column {value} has no header and is ignored.",
	SheetSkipped:     "The sheet has no stem and answer headers and is skipped.",
	SheetHidden:      "The sheet is hidden and is skipped.",
	RowSkipped:       "\"{value}\" is not a question and is skipped.",
	RowRepeated:      "The row repeats row {row} and is imported once.",
	NumberRounded:    "Excel shows {displayed}, but the cell holds {value}, which is imported.",
	ControlCharacter: "The cell holds a control character. Check the text.",
	AnswerSplit:      "\"{value}\" is read as alternatives: each is marked right on its own.",
	ChapterUnknown:   "\"{value}\" does not name one chapter of the syllabus. A new question goes under Unsorted.",
	FigureMissing:    "The figure {value} is neither on the server nor in the workbook. It shows once it is uploaded.",
	SubjectSkipped:   "The rows of the subject {value} are skipped. Import the file into that subject too.",
	QuestionRetired:  "The question is retired and stays retired.",
}
