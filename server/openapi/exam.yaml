paths:
  /mock-papers:
    get:
      operationId: listMockPapers
      summary: List the published papers in order of creation.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The papers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockPaperList' }
        default: { $ref: '#/components/responses/Error' }
  /mock-papers/{paperId}/results:
    post:
      operationId: startMockExam
      summary: Start the clock, or return the user's open result for the paper.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      responses:
        '200':
          description: The result, with its questions and their answer keys.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockResult' }
        default: { $ref: '#/components/responses/Error' }
  /mock-results:
    get:
      operationId: listMockResults
      summary: List the user's results, oldest first.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The results.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockResultList' }
        default: { $ref: '#/components/responses/Error' }
  /mock-results/{resultId}:
    get:
      operationId: getMockResult
      summary: Get one of the user's results.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockResultId'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockResult' }
        default: { $ref: '#/components/responses/Error' }
  /mock-results/{resultId}/answers:
    post:
      operationId: saveMockAnswers
      summary: Merge answers by the latest `answeredAt` up to the deadline.
      x-roles: [student, teacher, editor, admin]
      x-max-body-bytes: 4194304
      parameters:
        - $ref: '#/components/parameters/MockResultId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MockAnswerBatch' }
      responses:
        '204':
          description: The answers are merged.
        default: { $ref: '#/components/responses/Error' }
  /mock-results/{resultId}/submission:
    put:
      operationId: submitMockExam
      summary: Merge the final answers and score the result. Repeating it changes nothing.
      x-roles: [student, teacher, editor, admin]
      x-max-body-bytes: 4194304
      parameters:
        - $ref: '#/components/parameters/MockResultId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MockSubmission' }
      responses:
        '204':
          description: The result is submitted.
        default: { $ref: '#/components/responses/Error' }
  /mock-results/{resultId}/self-marks:
    post:
      operationId: saveMockSelfMark
      summary: Mark a written question of a finished result. The latest `markedAt` wins.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockResultId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MockSelfMark' }
      responses:
        '204':
          description: The mark is merged.
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    MockPaperId:
      name: paperId
      in: path
      required: true
      schema: { type: string, format: uuid }
    MockResultId:
      name: resultId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    MockSectionSummary:
      type: object
      required: [name, type, questionCount, totalPoints]
      properties:
        name: { type: string }
        type: { $ref: '#/components/schemas/QuestionType' }
        questionCount: { type: integer }
        totalPoints: { type: number }
    MockPaper:
      type: object
      required: [id, title, subject, durationMin, fullMarks, sections]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        variant: { type: string, x-go-type-skip-optional-pointer: true }
        durationMin: { type: integer }
        fullMarks: { type: number }
        sections:
          type: array
          items: { $ref: '#/components/schemas/MockSectionSummary' }
    MockPaperList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MockPaper' }
    MockResultState:
      {
        type: string,
        description: The server sets `closed` when no submission arrived in time.,
        enum: [open, closed, submitted],
      }
    MockAnswer:
      type: object
      required: [questionId, response, answeredAt]
      properties:
        questionId: { type: string, format: uuid }
        response:
          type: array
          maxItems: 20
          items: { type: string, maxLength: 20000 }
        answeredAt: { type: string, format: date-time, maxLength: 40 }
    MockAnswerBatch:
      type: object
      required: [answers]
      properties:
        answers:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/MockAnswer' }
    MockSubmission:
      type: object
      required: [answers, submittedAt]
      properties:
        answers:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/MockAnswer' }
        submittedAt: { type: string, format: date-time, maxLength: 40 }
    MockSelfMark:
      type: object
      required: [questionId, points, markedAt]
      properties:
        questionId: { type: string, format: uuid }
        points: { type: number, minimum: 0, maximum: 1000 }
        markedAt: { type: string, format: date-time, maxLength: 40 }
    MockRank:
      type: object
      required: [studentCount, lowerCount]
      properties:
        studentCount: { type: integer }
        lowerCount: { type: integer, description: The ranked students with a lower score. }
    MockResultSummary:
      type: object
      required:
        [
          id,
          paperId,
          title,
          subject,
          state,
          startedAt,
          deadlineAt,
          fullMarks,
          score,
          selfMarkedScore,
        ]
      properties:
        id: { type: string, format: uuid }
        paperId: { type: string, format: uuid }
        title: { type: string }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        state: { $ref: '#/components/schemas/MockResultState' }
        startedAt: { type: string, format: date-time }
        deadlineAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        fullMarks: { type: number }
        score: { type: number, description: The marks of the choices and fill-ins. }
        selfMarkedScore: { type: number, description: The marks of the written questions. }
    MockResultList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MockResultSummary' }
    MockResult:
      type: object
      required:
        [
          id,
          paperId,
          title,
          subject,
          state,
          startedAt,
          deadlineAt,
          fullMarks,
          score,
          selfMarkedScore,
          sections,
          sectionScores,
          questions,
          answers,
          selfMarks,
        ]
      properties:
        id: { type: string, format: uuid }
        paperId: { type: string, format: uuid }
        title: { type: string }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        state: { $ref: '#/components/schemas/MockResultState' }
        startedAt: { type: string, format: date-time }
        deadlineAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        fullMarks: { type: number }
        score: { type: number, description: The marks of the choices and fill-ins. }
        selfMarkedScore: { type: number, description: The marks of the written questions. }
        sections:
          type: array
          items: { $ref: '#/components/schemas/MockSectionSummary' }
        sectionScores:
          type: array
          description: One for each section.
          items: { type: number }
        questions:
          type: array
          description: In section order, each with its points in this paper.
          items: { $ref: '#/components/schemas/Question' }
        answers:
          type: array
          items: { $ref: '#/components/schemas/MockAnswer' }
        selfMarks:
          type: array
          items: { $ref: '#/components/schemas/MockSelfMark' }
        rank: { $ref: '#/components/schemas/MockRank' }
