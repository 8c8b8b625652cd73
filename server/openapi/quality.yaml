paths:
  /questions/{questionId}/statistics:
    get:
      operationId: getQuestionStatistics
      summary: Get how students did on their first answer to a practice question.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: '`statistics` is absent below 20 students, and outside the practice bank.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionStatisticsResult' }
        default: { $ref: '#/components/responses/Error' }
  /question-reports:
    post:
      operationId: createQuestionReport
      summary: Report a problem with a question. Sending an id again changes nothing.
      description: A user with 50 unresolved reports gets 409 `too_many_reports`.
      x-roles: [student, teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, questionId, questionVersion, reason, comment]
              properties:
                id: { type: string, format: uuid }
                questionId: { type: string, format: uuid }
                questionVersion: { type: integer, minimum: 1, maximum: 2147483647 }
                reason: { $ref: '#/components/schemas/ReportReason' }
                comment: { type: string, maxLength: 500 }
      responses:
        '204': { description: The report is in the editors' queue. }
        default: { $ref: '#/components/responses/Error' }
  /staff/question-reports:
    get:
      operationId: listQuestionReports
      summary: List open reports, oldest first, or resolved ones, latest first.
      x-roles: [editor, admin]
      parameters:
        - { name: isResolved, in: query, schema: { type: boolean } }
        - { name: subject, in: query, schema: { $ref: '#/components/schemas/SubjectCode' } }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of reports.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionReportPage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/question-reports/{id}/resolved:
    put:
      operationId: setQuestionReportResolved
      summary: Resolve or reopen a report.
      x-roles: [editor, admin]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isResolved]
              properties:
                isResolved: { type: boolean }
      responses:
        '204': { description: The report has that state. }
        default: { $ref: '#/components/responses/Error' }
  /staff/suspect-keys:
    get:
      operationId: listSuspectKeys
      summary: List published questions where more students chose one wrong answer than the key, widest gap first.
      x-roles: [editor, admin]
      parameters:
        - { name: subject, in: query, schema: { $ref: '#/components/schemas/SubjectCode' } }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuspectKeyPage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/suspect-keys/{questionId}/confirm:
    post:
      operationId: confirmAnswerKey
      summary: Take a question off the list until its next version.
      x-roles: [editor, admin]
      parameters:
        - { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties:
                version: { type: integer, minimum: 1, maximum: 2147483647 }
      responses:
        '204': { description: The key of that version is confirmed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    QuestionStatistics:
      type: object
      required: [version, studentCount, correctCount, commonWrongChoice, commonWrongCount]
      properties:
        version: { type: integer, description: The version that the figures describe. }
        studentCount: { type: integer }
        correctCount: { type: integer }
        commonWrongChoice:
          type: string
          description: 'Letters, such as `B` or `AC`. Empty when no student chose wrongly, and for other types.'
        commonWrongCount: { type: integer }
    QuestionStatisticsResult:
      type: object
      properties:
        statistics: { $ref: '#/components/schemas/QuestionStatistics' }
    ReportReason:
      type: string
      enum: [answer, question, explanation, other]
    QuestionReport:
      type: object
      required:
        [id, questionId, subject, content, reason, comment, reporterName, createdAt, isEditedSince]
      properties:
        id: { type: string, format: uuid }
        questionId: { type: string, format: uuid }
        subject: { type: string }
        content: { $ref: '#/components/schemas/QuestionContent' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        comment: { type: string }
        reporterName: { type: string }
        createdAt: { type: string, format: date-time }
        isEditedSince: { type: boolean, description: The student saw an earlier version. }
    QuestionReportPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuestionReport' }
        totalCount: { type: integer }
    SuspectKey:
      type: object
      required: [questionId, subject, content, statistics]
      properties:
        questionId: { type: string, format: uuid }
        subject: { type: string }
        content: { $ref: '#/components/schemas/QuestionContent' }
        statistics: { $ref: '#/components/schemas/QuestionStatistics' }
    SuspectKeyPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SuspectKey' }
        totalCount: { type: integer }
