paths:
  /staff/subjects:
    post:
      operationId: createSubject
      summary: Add a subject.
      description: A code in use gets 409 `subject_exists`.
      x-roles: [editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, syllabusYear, settings]
              properties:
                code: { $ref: '#/components/schemas/SubjectCode' }
                syllabusYear: { $ref: '#/components/schemas/SyllabusYear' }
                settings: { $ref: '#/components/schemas/SubjectSettings' }
      responses:
        '201':
          description: The subject.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subject' }
        default: { $ref: '#/components/responses/Error' }
  /staff/subjects/{code}:
    put:
      operationId: updateSubject
      summary: Replace a subject's names, marks and variants.
      description: Removing a variant that a chapter or preset names gets 409 `variant_in_use`.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubjectSettings' }
      responses:
        '200':
          description: The subject.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subject' }
        default: { $ref: '#/components/responses/Error' }
  /staff/subjects/{code}/presets:
    put:
      operationId: replacePresets
      summary: Replace the usual papers of a specialised subject, one preset for each track.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 2
                  items: { $ref: '#/components/schemas/PresetSettings' }
      responses:
        '204': { description: The presets are replaced. }
        default: { $ref: '#/components/responses/Error' }
  /staff/subjects/{code}/syllabus-years:
    post:
      operationId: startSyllabusYear
      summary: Start a later syllabus year, and retire the questions of outdated chapters.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [syllabusYear, retiredChapterIds]
              properties:
                syllabusYear: { $ref: '#/components/schemas/SyllabusYear' }
                retiredChapterIds:
                  type: array
                  description: A parent includes its children. The chapters themselves stay.
                  maxItems: 200
                  items: { type: string, format: uuid }
      responses:
        '200':
          description: What the new year changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyllabusYearResult' }
        default: { $ref: '#/components/responses/Error' }
  /staff/subjects/{code}/chapters:
    post:
      operationId: createChapter
      summary: Add a chapter after its siblings.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterSettings' }
      responses:
        '201':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
  /staff/subjects/{code}/chapter-order:
    put:
      operationId: reorderChapters
      summary: Reorder the top-level chapters, or the children of one chapter.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ids]
              properties:
                ids:
                  type: array
                  description: All the siblings, in their new order. The Unsorted chapter stays last.
                  minItems: 1
                  maxItems: 200
                  items: { type: string, format: uuid }
      responses:
        '200':
          description: The subject.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subject' }
        default: { $ref: '#/components/responses/Error' }
  /staff/subjects/{code}/chapters/{id}:
    put:
      operationId: updateChapter
      summary: Replace a chapter's parent, names, weight and variants.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
        - $ref: '#/components/parameters/ChapterId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterSettings' }
      responses:
        '200':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChapter
      summary: Delete a chapter. One with children or questions gets 409 `chapter_in_use`.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/SubjectCodeInPath'
        - $ref: '#/components/parameters/ChapterId'
      responses:
        '204': { description: The chapter is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /staff/chapter-coverage:
    get:
      operationId: listChapterCoverage
      summary: Count the questions and missing explanations of each chapter.
      x-roles: [teacher, editor, admin]
      parameters:
        - name: subject
          in: query
          schema: { $ref: '#/components/schemas/SubjectCode' }
      responses:
        '200':
          description: Every chapter, in syllabus order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChapterCoverageList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    SubjectCodeInPath:
      name: code
      in: path
      required: true
      schema: { $ref: '#/components/schemas/SubjectCode' }
    ChapterId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    SyllabusYear:
      type: integer
      minimum: 2000
      maximum: 2100
    SubjectSettings:
      type: object
      required: [name, shortName, category, fullMarks, targetScores, variants]
      properties:
        name: { $ref: '#/components/schemas/LocalizedName' }
        shortName: { $ref: '#/components/schemas/LocalizedName' }
        category: { $ref: '#/components/schemas/SubjectCategory' }
        fullMarks: { type: integer, minimum: 1, maximum: 1000 }
        targetScores: { $ref: '#/components/schemas/TargetScores' }
        variants:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/SubjectVariant' }
    PresetSettings:
      type: object
      required: [name, track, papers]
      properties:
        name: { $ref: '#/components/schemas/LocalizedName' }
        track: { $ref: '#/components/schemas/PresetTrack' }
        papers:
          type: array
          minItems: 1
          maxItems: 6
          items: { $ref: '#/components/schemas/PresetPaper' }
    ChapterSettings:
      type: object
      required: [name, weight, variants]
      properties:
        parentId: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/LocalizedName' }
        weight: { type: number, minimum: 0, maximum: 100 }
        variants:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/SubjectCode' }
    SyllabusYearResult:
      type: object
      required: [retiredCount]
      properties:
        retiredCount: { type: integer }
    ChapterCoverage:
      type: object
      description: A parent's counts include its children's.
      required:
        [
          chapterId,
          subject,
          publishedCount,
          draftCount,
          missingExplanationCount,
          isShortOfQuestions,
        ]
      properties:
        chapterId: { type: string, format: uuid }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        publishedCount: { type: integer, description: Published questions in the practice bank. }
        draftCount: { type: integer, description: Questions that were never published. }
        missingExplanationCount:
          { type: integer, description: Published questions without an explanation. }
        isShortOfQuestions:
          { type: boolean, description: '`publishedCount` is under `minQuestionCount`.' }
    ChapterCoverageList:
      type: object
      required: [items, minQuestionCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ChapterCoverage' }
        minQuestionCount: { type: integer, description: The size of one practice. }
