paths:
  /staff/imports:
    post:
      operationId: uploadImportFile
      summary: Keep an XLSX, CSV, TSV or numbered text file for 24 hours, for its sender only.
      x-roles: [teacher, editor, admin]
      x-max-body-bytes: 104857600
      x-timeout-seconds: 900
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: The file is stored and has not been read yet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportUpload' }
        default: { $ref: '#/components/responses/Error' }
  /staff/imports/{id}/preview:
    get:
      operationId: previewImport
      summary: Report what confirming would do with each row. No question changes.
      x-roles: [teacher, editor, admin]
      x-timeout-seconds: 180
      parameters:
        - $ref: '#/components/parameters/ImportId'
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
        - name: courseId
          in: query
          description: Import as the questions of this course. A teacher must give it.
          schema: { type: string, format: uuid }
        - name: encoding
          in: query
          schema: { $ref: '#/components/schemas/ImportEncoding' }
        - name: status
          in: query
          description: List only the rows with this status.
          schema: { $ref: '#/components/schemas/ImportRowStatus' }
        - name: hasWarnings
          in: query
          description: List only the rows with, or without, warnings.
          schema: { type: boolean }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: The counts for the whole file and one page of its rows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        '422': { $ref: '#/components/responses/ImportRefused' }
        default: { $ref: '#/components/responses/Error' }
  /staff/imports/{id}/confirm:
    post:
      operationId: confirmImport
      summary: Publish the file's valid rows. Confirming again changes nothing.
      x-roles: [teacher, editor, admin]
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/ImportId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [subject]
              properties:
                subject: { $ref: '#/components/schemas/SubjectCode' }
                courseId: { type: string, format: uuid }
                encoding: { $ref: '#/components/schemas/ImportEncoding' }
                fileName:
                  {
                    type: string,
                    maxLength: 255,
                    description: For the audit log.,
                    x-go-type-skip-optional-pointer: true,
                  }
      responses:
        '200':
          description: The counts for the whole file and the first page of its rejected rows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportReport' }
        '422': { $ref: '#/components/responses/ImportRefused' }
        default: { $ref: '#/components/responses/Error' }
  /staff/import-template:
    get:
      operationId: downloadImportTemplate
      summary: Get an empty workbook with instructions and a subject's chapters, in the user's language.
      x-roles: [teacher, editor, admin]
      parameters:
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
  /staff/question-export:
    get:
      operationId: exportQuestions
      summary: Get up to 100,000 questions that match the list's filter, as a workbook that imports back unchanged.
      x-roles: [editor, admin]
      x-timeout-seconds: 300
      parameters:
        - $ref: '#/components/parameters/QuestionFilterSubject'
        - $ref: '#/components/parameters/QuestionFilterChapterId'
        - $ref: '#/components/parameters/QuestionFilterType'
        - $ref: '#/components/parameters/QuestionFilterState'
        - $ref: '#/components/parameters/QuestionFilterExamYear'
        - $ref: '#/components/parameters/QuestionFilterSyllabusYear'
        - $ref: '#/components/parameters/QuestionFilterPassageId'
        - $ref: '#/components/parameters/QuestionFilterHasDraft'
        - $ref: '#/components/parameters/QuestionFilterHasExplanation'
        - $ref: '#/components/parameters/QuestionFilterInPracticeBank'
        - $ref: '#/components/parameters/QuestionFilterSearch'
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ImportId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    ImportRefused:
      description: >-
        The file as a whole cannot be read. After `encoding_mismatch`, repeat the request with
        the encoding `gb18030`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ImportProblem' }
    Workbook:
      description: An XLSX file.
      headers:
        Content-Disposition:
          required: true
          schema: { type: string }
      content:
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema: { type: string, format: binary }
  schemas:
    ImportEncoding:
      type: string
      description: The encoding of a text file without a byte-order mark; utf-8 when absent.
      enum: [utf-8, gb18030]
    ImportRowStatus:
      type: string
      enum: [created, updated, unchanged, rejected]
    ImportUpload:
      type: object
      required: [id, expiresAt]
      properties:
        id: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
    ImportProblem:
      type: object
      description: An error or warning. server/internal/bank/importer/problem/codes.go lists the codes.
      required: [code, message, params, rowNumber]
      properties:
        code: { type: string }
        message: { type: string }
        params:
          type: object
          description: The values in the message, by name, for a translation.
          additionalProperties: { type: string }
        sheet: { type: string, x-go-type-skip-optional-pointer: true }
        rowNumber:
          { type: integer, description: 0 for the whole file; a line number in numbered text. }
        column:
          type: string
          description: The header as the file spells it.
          x-go-type-skip-optional-pointer: true
    ImportDraft:
      type: object
      description: >-
        A row as far as it could be read, in the fields of the question editor. That of a rejected
        row may break any rule.
      required: [type, stem, options, answer, acceptedAnswers, explanation, points]
      properties:
        chapterId:
          { type: string, format: uuid, description: Absent when the row names no known chapter. }
        type: { $ref: '#/components/schemas/QuestionType' }
        passage: { type: string, x-go-type-skip-optional-pointer: true }
        passageIndex: { type: integer, x-go-type-skip-optional-pointer: true }
        stem: { type: string }
        options: { type: array, items: { type: string } }
        answer: { type: array, items: { type: string } }
        acceptedAnswers: { type: array, items: { type: array, items: { type: string } } }
        explanation: { type: string }
        points: { type: number }
        examYear: { type: integer, x-go-type-skip-optional-pointer: true }
        sourcePaper: { type: string, x-go-type-skip-optional-pointer: true }
    ImportRow:
      type: object
      required: [rowNumber, status, draft, warnings]
      properties:
        sheet: { type: string, x-go-type-skip-optional-pointer: true }
        rowNumber: { type: integer }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        questionId:
          { type: string, format: uuid, description: The stored question that the row matches. }
        draft: { $ref: '#/components/schemas/ImportDraft' }
        error: { $ref: '#/components/schemas/ImportProblem' }
        warnings: { type: array, items: { $ref: '#/components/schemas/ImportProblem' } }
    ImportReport:
      type: object
      required:
        [
          createdCount,
          updatedCount,
          unchangedCount,
          rejectedCount,
          warnedCount,
          fileWarnings,
          items,
          totalCount,
        ]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        rejectedCount: { type: integer }
        warnedCount: { type: integer, description: The number of rows with warnings. }
        regradableIds:
          type: array
          description: After confirming, the updated questions with a corrected answer key.
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        fileWarnings:
          type: array
          description: Ignored sheets, columns and notes.
          maxItems: 100
          items: { $ref: '#/components/schemas/ImportProblem' }
        items:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/ImportRow' }
        totalCount:
          { type: integer, description: The number of rows that match the request's filter. }
