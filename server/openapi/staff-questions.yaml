paths:
  /staff/questions:
    get:
      operationId: listStaffQuestions
      summary: Search and filter questions, last changed first.
      x-roles: [teacher, editor, admin]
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
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQuestion
      summary: Create a draft, which may be incomplete.
      x-roles: [editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [subject, content]
              properties:
                subject: { $ref: '#/components/schemas/SubjectCode' }
                content: { $ref: '#/components/schemas/QuestionContent' }
                inPracticeBank: { type: boolean, description: The default is true. }
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}:
    get:
      operationId: getStaffQuestion
      summary: Get a question with its draft.
      x-roles: [teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/draft:
    put:
      operationId: saveQuestionDraft
      summary: Save the draft. Students keep the published version.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [revision, content]
              properties:
                revision: { $ref: '#/components/schemas/QuestionRevision' }
                content: { $ref: '#/components/schemas/QuestionContent' }
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: discardQuestionDraft
      summary: Discard the draft, which deletes a question that was never published.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
        - name: revision
          in: query
          required: true
          schema: { $ref: '#/components/schemas/QuestionRevision' }
      responses:
        '204': { description: The draft is discarded. }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/explanation:
    put:
      operationId: saveQuestionExplanation
      summary: Write the explanation into the draft, for an editor to publish.
      x-roles: [teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [revision, explanation]
              properties:
                revision: { $ref: '#/components/schemas/QuestionRevision' }
                explanation: { type: string, maxLength: 20000 }
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/publish:
    post:
      operationId: publishQuestion
      summary: Publish the draft as the next version, and reinstate a retired question.
      description: A draft with problems gets 400 `invalid_question`.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [revision]
              properties:
                revision: { $ref: '#/components/schemas/QuestionRevision' }
      responses:
        '200':
          description: The question. `canRegrade` reports a corrected answer key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/retire:
    post:
      operationId: retireQuestion
      summary: Retire a question. It leaves the bank and stays in notebooks.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/practice-bank:
    put:
      operationId: setQuestionInPracticeBank
      summary: Put a question and its passage group in the practice bank, or keep them out.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inPracticeBank]
              properties:
                inPracticeBank: { type: boolean }
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/versions:
    get:
      operationId: listQuestionVersions
      summary: List the published versions, newest first.
      x-roles: [teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      responses:
        '200':
          description: Every version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionVersionList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/bulk-question-changes:
    post:
      operationId: changeQuestions
      summary: Move, publish or retire several questions. One that fails does not stop the rest.
      description: A move or a change of practice bank includes the rest of each passage group.
      x-roles: [editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [action, ids]
              properties:
                action: { $ref: '#/components/schemas/BulkQuestionAction' }
                ids:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items: { type: string, format: uuid }
                chapterId:
                  {
                    type: string,
                    format: uuid,
                    description: The destination of a move.,
                    x-go-type-skip-optional-pointer: true,
                  }
      responses:
        '200':
          description: What changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkQuestionResult' }
        default: { $ref: '#/components/responses/Error' }
  /staff/derived-answers:
    post:
      operationId: previewDerivedAnswers
      summary: Get the forms that would be accepted for the keys of a fill-in. Nothing is stored.
      x-roles: [teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [answer]
              properties:
                answer:
                  type: array
                  maxItems: 20
                  items: { type: string, maxLength: 1000 }
      responses:
        '200':
          description: The derived forms of each key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DerivedAnswers' }
        default: { $ref: '#/components/responses/Error' }
  /staff/passages:
    get:
      operationId: listPassages
      summary: List a subject's passages, last changed first.
      description: A question joins a group by having the same `passage` text.
      x-roles: [teacher, editor, admin]
      parameters:
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of passages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPassagePage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/passages/{id}:
    put:
      operationId: updatePassage
      summary: Replace the passage in every question of its group. Published ones get a new version.
      description: The id derives from the text, so a stale edit gets 409 `stale_revision`.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/QuestionOrPassageId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, minLength: 1, maxLength: 20000 }
      responses:
        '200':
          description: The passage under its new id.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPassage' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    QuestionFilterSubject:
      name: subject
      in: query
      schema: { $ref: '#/components/schemas/SubjectCode' }
    QuestionFilterChapterId:
      name: chapterId
      in: query
      description: Matches the chapter and its children.
      schema: { type: string, format: uuid }
    QuestionFilterType:
      name: type
      in: query
      schema: { $ref: '#/components/schemas/QuestionType' }
    QuestionFilterState:
      name: state
      in: query
      schema: { $ref: '#/components/schemas/QuestionState' }
    QuestionFilterExamYear:
      name: examYear
      in: query
      schema: { type: integer, minimum: 0, maximum: 9999 }
    QuestionFilterSyllabusYear:
      name: syllabusYear
      in: query
      schema: { type: integer, minimum: 0, maximum: 9999 }
    QuestionFilterPassageId:
      name: passageId
      in: query
      schema: { type: string, format: uuid }
    QuestionFilterHasDraft:
      name: hasDraft
      in: query
      schema: { type: boolean }
    QuestionFilterHasExplanation:
      name: hasExplanation
      in: query
      schema: { type: boolean }
    QuestionFilterInPracticeBank:
      name: inPracticeBank
      in: query
      schema: { type: boolean }
    QuestionFilterSearch:
      name: search
      in: query
      description: A question's id, or terms that must all occur in its stem.
      allowEmptyValue: true
      schema: { type: string, maxLength: 100 }
    QuestionOrPassageId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    QuestionState:
      type: string
      enum: [draft, published, retired]
    QuestionRevision:
      type: integer
      maximum: 2147483647
      description: Increases with every change. A request with an older one gets 409 `stale_revision`.
    QuestionContent:
      type: object
      required: [type, stem, options, answer, acceptedAnswers, explanation]
      properties:
        chapterId: { type: string, format: uuid, description: The default is the Unsorted chapter. }
        type: { $ref: '#/components/schemas/QuestionType' }
        passage: { type: string, maxLength: 20000, x-go-type-skip-optional-pointer: true }
        passageIndex:
          { type: integer, minimum: 0, maximum: 100, x-go-type-skip-optional-pointer: true }
        stem: { type: string, maxLength: 20000 }
        options:
          type: array
          maxItems: 8
          items: { type: string, maxLength: 4000 }
        answer:
          type: array
          description: Letters for a choice, one key per blank, or the model answer.
          maxItems: 20
          items: { type: string, maxLength: 20000 }
        acceptedAnswers:
          type: array
          description: The forms that editors added for each blank, without the derived ones.
          maxItems: 20
          items:
            type: array
            maxItems: 20
            items: { type: string, maxLength: 1000 }
        explanation: { type: string, maxLength: 20000 }
        points:
          type: number
          description: The default is 1, or 10 for a written question.
          minimum: 0
          maximum: 300
          x-go-type-skip-optional-pointer: true
        examYear:
          { type: integer, minimum: 0, maximum: 9999, x-go-type-skip-optional-pointer: true }
        sourcePaper: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
    QuestionProblem:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string }
        code:
          type: string
          description: One of `required`, `too_long`, `out_of_range`, `option_count`, `empty_option`, `unexpected_options`, `unknown_option` and `answer_count`.
        message: { type: string }
    StaffQuestion:
      type: object
      required:
        [
          id,
          subject,
          state,
          version,
          revision,
          hasDraft,
          inPracticeBank,
          syllabusYear,
          updatedAt,
          content,
          problems,
        ]
      properties:
        id: { type: string, format: uuid }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        state: { $ref: '#/components/schemas/QuestionState' }
        version: { type: integer, description: 'The latest published version, or 0.' }
        revision: { $ref: '#/components/schemas/QuestionRevision' }
        hasDraft:
          {
            type: boolean,
            description: 'If true, `content` is the draft and not the latest version.',
          }
        inPracticeBank: { type: boolean }
        syllabusYear: { type: integer }
        passageId: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
        content: { $ref: '#/components/schemas/QuestionContent' }
        problems:
          type: array
          description: What keeps `content` from being published.
          items: { $ref: '#/components/schemas/QuestionProblem' }
        canRegrade:
          type: boolean
          description: An earlier version is still graded against another key. Absent in lists.
    StaffQuestionPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StaffQuestion' }
        totalCount: { type: integer }
    QuestionVersion:
      type: object
      required: [version, content, syllabusYear, publishedAt, isRegraded]
      properties:
        version: { type: integer }
        content: { $ref: '#/components/schemas/QuestionContent' }
        syllabusYear: { type: integer }
        publishedAt: { type: string, format: date-time }
        publisherName:
          { type: string, description: Absent for the command line and for a deleted account. }
        isRegraded: { type: boolean, description: Its attempts are graded against a later key. }
    QuestionVersionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuestionVersion' }
    BulkQuestionAction:
      type: string
      enum: [move, publish, retire, addToPractice, removeFromPractice]
    BulkQuestionFailure:
      type: object
      required: [id, code, message]
      properties:
        id: { type: string, format: uuid }
        code:
          type: string
          description: One of `question_not_found`, `invalid_question`, `not_published` and `chapter_not_found`.
        message: { type: string }
    BulkQuestionResult:
      type: object
      required: [changedCount, failures, regradableIds]
      properties:
        changedCount: { type: integer }
        failures:
          type: array
          items: { $ref: '#/components/schemas/BulkQuestionFailure' }
        regradableIds:
          type: array
          description: After a publish, the questions with a corrected answer key.
          items: { type: string, format: uuid }
    DerivedAnswers:
      type: object
      required: [derivedAnswers]
      properties:
        derivedAnswers:
          type: array
          items:
            type: array
            items: { type: string }
    StaffPassage:
      type: object
      required: [id, text, questionCount]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        questionCount: { type: integer }
    StaffPassagePage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StaffPassage' }
        totalCount: { type: integer }
