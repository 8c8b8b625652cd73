paths:
  /subjects:
    get:
      operationId: listSubjects
      summary: List the subjects with their syllabus, and the usual combinations of papers.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: Every subject.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubjectList' }
        default: { $ref: '#/components/responses/Error' }
  /questions:
    get:
      operationId: syncQuestions
      summary: Get the next page of changes to a subject's practice bank.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
        - name: cursor
          in: query
          description: The `cursor` of the previous page. Omit it to start from the beginning.
          allowEmptyValue: true
          schema: { type: string, maxLength: 18 }
      responses:
        '200':
          description: Up to 500 changes, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SubjectCode:
      type: string
      pattern: '^[a-z][a-z0-9]*(-[a-z0-9]+)*$'
      maxLength: 40
    SubjectCategory:
      type: string
      enum: [public, specialised]
    TargetScores:
      type: object
      required: [top, key, regular]
      properties:
        top: { type: integer, minimum: 0, maximum: 1000 }
        key: { type: integer, minimum: 0, maximum: 1000 }
        regular: { type: integer, minimum: 0, maximum: 1000 }
    SubjectVariant:
      type: object
      required: [code, name]
      properties:
        code: { $ref: '#/components/schemas/SubjectCode' }
        name: { $ref: '#/components/schemas/LocalizedName' }
    Chapter:
      type: object
      required: [id, name, weight, variants]
      properties:
        id: { type: string, format: uuid }
        parentId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/LocalizedName' }
        weight:
          type: number
          description: Percent of the subject's marks. A parent's weight includes its children's.
        variants:
          type: array
          description: The variants that examine the chapter; empty means all of them.
          items: { type: string }
    Subject:
      type: object
      required:
        [code, name, shortName, category, fullMarks, syllabusYear, targetScores, variants, chapters]
      properties:
        code: { $ref: '#/components/schemas/SubjectCode' }
        name: { $ref: '#/components/schemas/LocalizedName' }
        shortName: { $ref: '#/components/schemas/LocalizedName' }
        category: { $ref: '#/components/schemas/SubjectCategory' }
        fullMarks: { type: integer }
        syllabusYear: { type: integer }
        targetScores: { $ref: '#/components/schemas/TargetScores' }
        variants:
          type: array
          items: { $ref: '#/components/schemas/SubjectVariant' }
        chapters:
          type: array
          description: In syllabus order, each parent before its children. A parent may have none.
          items: { $ref: '#/components/schemas/Chapter' }
    PresetPaper:
      type: object
      required: [subject]
      properties:
        subject: { $ref: '#/components/schemas/SubjectCode' }
        variant: { $ref: '#/components/schemas/SubjectCode' }
    PresetTrack:
      type: string
      enum: [academic, professional]
    PaperPreset:
      type: object
      required: [specialSubject, name, track, papers]
      properties:
        specialSubject: { $ref: '#/components/schemas/SubjectCode' }
        name: { $ref: '#/components/schemas/LocalizedName' }
        track: { $ref: '#/components/schemas/PresetTrack' }
        papers:
          type: array
          items: { $ref: '#/components/schemas/PresetPaper' }
    SubjectList:
      type: object
      required: [items, presets, defaultExamDate]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Subject' }
        presets:
          type: array
          description: A specialised subject has a preset for each track that offers it.
          items: { $ref: '#/components/schemas/PaperPreset' }
        defaultExamDate: { type: string, format: date }
    QuestionType:
      type: string
      enum: [single, multi, fill, written]
    Passage:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, description: A cloze passage marks blank n as `__n__`. }
    Question:
      type: object
      required:
        [
          id,
          version,
          subject,
          chapter,
          type,
          stem,
          options,
          answer,
          acceptedAnswers,
          explanation,
          points,
          syllabusYear,
          retired,
          publishedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        chapter: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/QuestionType' }
        stem: { type: string }
        options:
          type: array
          items: { type: string }
        answer:
          type: array
          description: Letters for a choice, one key per blank, or the model answer.
          items: { type: string }
        acceptedAnswers:
          type: array
          description: The accepted forms of each blank, starting with its key.
          items:
            type: array
            items: { type: string }
        blankCount:
          type: integer
          description: The blanks of a fill-in whose answer key is withheld.
          x-go-type-skip-optional-pointer: true
        explanation: { type: string }
        points: { type: number }
        syllabusYear: { type: integer }
        examYear: { type: integer, x-go-type-skip-optional-pointer: true }
        sourcePaper: { type: string, x-go-type-skip-optional-pointer: true }
        passage: { $ref: '#/components/schemas/Passage' }
        passageIndex: { type: integer, x-go-type-skip-optional-pointer: true }
        retired: { type: boolean }
        publishedAt: { type: string, format: date-time }
    QuestionPage:
      type: object
      required: [items, removedIds, cursor, hasMore, remainingCount]
      properties:
        items:
          type: array
          description: Each replaces the cached copy. Retiring a question does not change its version.
          items: { $ref: '#/components/schemas/Question' }
        removedIds:
          type: array
          description: Questions that are kept out of the practice bank.
          items: { type: string, format: uuid }
        cursor: { type: string }
        hasMore: { type: boolean }
        remainingCount: { type: integer, description: The number of changes after this page. }
