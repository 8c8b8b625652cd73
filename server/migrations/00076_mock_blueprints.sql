-- The structures of the real papers, from public past papers. A new paper starts as a copy.

-- +goose Up
CREATE TABLE mock_blueprints (
    position     integer PRIMARY KEY,
    subject_code text    NOT NULL REFERENCES subjects ON DELETE CASCADE,
    variant      text    NOT NULL,
    duration_min integer NOT NULL,
    sections     jsonb   NOT NULL
);

INSERT INTO mock_blueprints (position, subject_code, variant, duration_min, sections) VALUES
    (1, 'politics', '', 180, '[
        {"name": {"en": "Single choice", "zh": "单项选择题"}, "type": "single", "questionCount": 16, "points": 1, "totalPoints": 16},
        {"name": {"en": "Multiple choice", "zh": "多项选择题"}, "type": "multi", "questionCount": 17, "points": 2, "totalPoints": 34},
        {"name": {"en": "Analysis", "zh": "分析题"}, "type": "written", "questionCount": 5, "points": 10, "totalPoints": 50}]'),
    (2, 'english', 'english-1', 180, '[
        {"name": {"en": "Cloze", "zh": "完形填空"}, "type": "single", "questionCount": 20, "points": 0.5, "totalPoints": 10},
        {"name": {"en": "Reading", "zh": "阅读理解"}, "type": "single", "questionCount": 20, "points": 2, "totalPoints": 40},
        {"name": {"en": "Part B", "zh": "新题型"}, "type": "single", "questionCount": 5, "points": 2, "totalPoints": 10},
        {"name": {"en": "Translation", "zh": "翻译"}, "type": "written", "questionCount": 1, "points": 10, "totalPoints": 10},
        {"name": {"en": "Writing A", "zh": "小作文"}, "type": "written", "questionCount": 1, "points": 10, "totalPoints": 10},
        {"name": {"en": "Writing B", "zh": "大作文"}, "type": "written", "questionCount": 1, "points": 20, "totalPoints": 20}]'),
    (3, 'english', 'english-2', 180, '[
        {"name": {"en": "Cloze", "zh": "完形填空"}, "type": "single", "questionCount": 20, "points": 0.5, "totalPoints": 10},
        {"name": {"en": "Reading", "zh": "阅读理解"}, "type": "single", "questionCount": 20, "points": 2, "totalPoints": 40},
        {"name": {"en": "Part B", "zh": "新题型"}, "type": "single", "questionCount": 5, "points": 2, "totalPoints": 10},
        {"name": {"en": "Translation", "zh": "翻译"}, "type": "written", "questionCount": 1, "points": 15, "totalPoints": 15},
        {"name": {"en": "Writing A", "zh": "小作文"}, "type": "written", "questionCount": 1, "points": 10, "totalPoints": 10},
        {"name": {"en": "Writing B", "zh": "大作文"}, "type": "written", "questionCount": 1, "points": 15, "totalPoints": 15}]'),
    (4, 'maths', 'maths-1', 180, '[
        {"name": {"en": "Single choice", "zh": "选择题"}, "type": "single", "questionCount": 10, "points": 5, "totalPoints": 50},
        {"name": {"en": "Fill-in", "zh": "填空题"}, "type": "fill", "questionCount": 6, "points": 5, "totalPoints": 30},
        {"name": {"en": "Written", "zh": "解答题"}, "type": "written", "questionCount": 6, "points": 12, "totalPoints": 70}]'),
    (5, 'maths', 'maths-2', 180, '[
        {"name": {"en": "Single choice", "zh": "选择题"}, "type": "single", "questionCount": 10, "points": 5, "totalPoints": 50},
        {"name": {"en": "Fill-in", "zh": "填空题"}, "type": "fill", "questionCount": 6, "points": 5, "totalPoints": 30},
        {"name": {"en": "Written", "zh": "解答题"}, "type": "written", "questionCount": 6, "points": 12, "totalPoints": 70}]'),
    (6, 'maths', 'maths-3', 180, '[
        {"name": {"en": "Single choice", "zh": "选择题"}, "type": "single", "questionCount": 10, "points": 5, "totalPoints": 50},
        {"name": {"en": "Fill-in", "zh": "填空题"}, "type": "fill", "questionCount": 6, "points": 5, "totalPoints": 30},
        {"name": {"en": "Written", "zh": "解答题"}, "type": "written", "questionCount": 6, "points": 12, "totalPoints": 70}]'),
    (7, 'cs-408', '', 180, '[
        {"name": {"en": "Single choice", "zh": "单项选择题"}, "type": "single", "questionCount": 40, "points": 2, "totalPoints": 80},
        {"name": {"en": "Written", "zh": "综合应用题"}, "type": "written", "questionCount": 7, "points": 10, "totalPoints": 70}]'),
    (8, 'management-199', '', 180, '[
        {"name": {"en": "Problem solving", "zh": "问题求解"}, "type": "single", "questionCount": 15, "points": 3, "totalPoints": 45},
        {"name": {"en": "Data sufficiency", "zh": "条件充分性判断"}, "type": "single", "questionCount": 10, "points": 3, "totalPoints": 30},
        {"name": {"en": "Logic", "zh": "逻辑推理"}, "type": "single", "questionCount": 30, "points": 2, "totalPoints": 60},
        {"name": {"en": "Argument analysis", "zh": "论证有效性分析"}, "type": "written", "questionCount": 1, "points": 30, "totalPoints": 30},
        {"name": {"en": "Essay", "zh": "论说文"}, "type": "written", "questionCount": 1, "points": 35, "totalPoints": 35}]');

-- +goose Down
DROP TABLE mock_blueprints;
