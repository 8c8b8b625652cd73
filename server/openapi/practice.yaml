paths:
  /attempts:
    post:
      operationId: submitAttempts
      summary: Grade and store attempts. Sending an id again returns its stored result.
      x-roles: [student, teacher, editor, admin]
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [attempts]
              properties:
                attempts:
                  type: array
                  maxItems: 100
                  items: { $ref: '#/components/schemas/AttemptInput' }
      responses:
        '200':
          description: One result for each attempt, in the same order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttemptResultList' }
        default: { $ref: '#/components/responses/Error' }
  /wrong-items:
    get:
      operationId: listWrongItems
      summary: List the wrong-answer notebook, latest mistake first.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: Every item, with the latest version of its question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WrongItemList' }
        default: { $ref: '#/components/responses/Error' }
  /wrong-items/{questionId}:
    delete:
      operationId: deleteWrongItem
      summary: Delete an item as of `at`. Its attempts are kept.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/WrongItemQuestionId'
        - name: at
          in: query
          description: The time of the deletion. The default is the server's time.
          schema: { type: string, format: date-time, maxLength: 40 }
        - name: id
          in: query
          description: The event's id. The default derives from `questionId` and `at`.
          schema: { type: string, format: uuid }
      responses:
        '204': { description: 'The deletion is stored, even if the item does not exist yet.' }
        default: { $ref: '#/components/responses/Error' }
  /wrong-items/{questionId}/mastered:
    put:
      operationId: markWrongItem
      summary: Mark an item as mastered or not, as of `at`.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/WrongItemQuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, mastered, at]
              properties:
                id: { type: string, format: uuid }
                mastered: { type: boolean }
                at: { type: string, format: date-time, maxLength: 40 }
      responses:
        '204': { description: 'The mark is stored, even if the item does not exist yet.' }
        default: { $ref: '#/components/responses/Error' }
  /me/progress:
    get:
      operationId: getProgress
      summary: Get the user's totals and days of study.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - name: timeZone
          in: query
          description: The IANA zone that dates are in. The default is Asia/Shanghai.
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Progress' }
        default: { $ref: '#/components/responses/Error' }
  /question-results:
    get:
      operationId: listQuestionResults
      summary: List the user's latest attempt at each question of a subject.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
      responses:
        '200':
          description: One result for each attempted question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionResultList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/questions/{id}/regrade:
    post:
      operationId: regradeQuestion
      summary: Grade past attempts against the latest answer key and correct the notebooks.
      description: Versions whose type, blank count or option order differs keep their own key. A teacher can regrade only the questions of their own courses.
      x-roles: [teacher, editor, admin]
      x-timeout-seconds: 300
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: What the regrade changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegradeResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    WrongItemQuestionId:
      name: questionId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    AttemptContext:
      type: string
      enum: [practice, homework, mock]
    AttemptInput:
      type: object
      required: [id, questionId, questionVersion, context, response, at]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        questionVersion: { type: integer, minimum: 0, maximum: 2147483647 }
        context: { $ref: '#/components/schemas/AttemptContext' }
        isRedo: { type: boolean, x-go-type-skip-optional-pointer: true }
        response:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 20000 }
        selfMarkedCorrect: { type: boolean }
        selfMarkedPoints: { type: number, minimum: 0, maximum: 1000 }
        at: { type: string, format: date-time, maxLength: 40 }
    AttemptResult:
      type: object
      required: [id, status, correct]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [accepted, refused] }
        correct: { type: boolean, description: Always false for a refused attempt. }
        code:
          type: string
          description: 'Why it was refused: `question_not_found`, `invalid_points` or `id_conflict`.'
          x-go-type-skip-optional-pointer: true
    AttemptResultList:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/AttemptResult' }
    WrongItem:
      type: object
      required: [questionId, timesWrong, lastWrongAt, mastered, correctRedoCount, question]
      properties:
        questionId: { type: string, format: uuid }
        timesWrong: { type: integer }
        lastWrongAt: { type: string, format: date-time }
        lastRedoAt:
          type: string
          format: date-time
          description: The latest correct redo since `lastWrongAt`.
        mastered: { type: boolean }
        correctRedoCount: { type: integer, description: 'Correct redos in a row, up to 2.' }
        question: { $ref: '#/components/schemas/Question' }
    WrongItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WrongItem' }
    Progress:
      type: object
      required: [attemptCount, correctCount, studyDays]
      properties:
        attemptCount: { type: integer }
        correctCount: { type: integer }
        studyDays:
          type: array
          description: The dates with at least one attempt, oldest first.
          items: { $ref: '#/components/schemas/StudyDay' }
    StudyDay:
      type: object
      required: [date, attemptCount, correctCount]
      properties:
        date: { type: string, format: date }
        attemptCount: { type: integer }
        correctCount: { type: integer }
    QuestionResult:
      type: object
      required: [questionId, correct, at]
      properties:
        questionId: { type: string, format: uuid }
        correct: { type: boolean }
        at: { type: string, format: date-time }
    QuestionResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuestionResult' }
    RegradeResult:
      type: object
      required: [attemptCount, changedCount, studentCount]
      properties:
        attemptCount: { type: integer, description: Attempts that were graded again. }
        changedCount: { type: integer, description: Attempts whose result changed. }
        studentCount: { type: integer, description: Students with a changed result. }
