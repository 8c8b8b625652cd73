paths:
  /staff/mock-blueprints:
    get:
      operationId: listMockBlueprints
      summary: List the structures of the real papers.
      x-roles: [editor, admin]
      responses:
        '200':
          description: The blueprints.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockBlueprintList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/mock-paper-questions:
    get:
      operationId: listMockPaperQuestions
      summary: List the questions of a subject’s published papers, whose keys any student can get.
      x-roles: [teacher, admin]
      parameters:
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
      responses:
        '200':
          description: The questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockPaperQuestionIds' }
        default: { $ref: '#/components/responses/Error' }
  /staff/mock-papers:
    get:
      operationId: listStaffMockPapers
      summary: List the papers, newest first.
      x-roles: [editor, admin]
      parameters:
        - { name: subject, in: query, schema: { $ref: '#/components/schemas/SubjectCode' } }
        - { name: published, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMockPaperPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMockPaper
      summary: Create an unpublished paper, which may be incomplete.
      x-roles: [editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MockPaperInput' }
      responses:
        '201':
          description: The paper.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMockPaper' }
        default: { $ref: '#/components/responses/Error' }
  /staff/mock-papers/{paperId}:
    get:
      operationId: getStaffMockPaper
      summary: Get a paper with its questions and problems.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      responses:
        '200':
          description: The paper.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMockPaper' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMockPaper
      summary: Replace a paper. A published paper must have no problems.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MockPaperUpdate' }
      responses:
        '200':
          description: The paper.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMockPaper' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMockPaper
      summary: Delete a paper that nobody has started.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      responses:
        '204':
          description: The paper is deleted.
        default: { $ref: '#/components/responses/Error' }
  /staff/mock-papers/{paperId}/publication:
    put:
      operationId: publishMockPaper
      summary: Show a paper that has no problems to students.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      responses:
        '204':
          description: The paper is published.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unpublishMockPaper
      summary: Hide a paper. Results that have started are unaffected.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      responses:
        '204':
          description: The paper is hidden.
        default: { $ref: '#/components/responses/Error' }
  /staff/mock-papers/{paperId}/scores:
    get:
      operationId: getMockScoreDistribution
      summary: Summarise the objective scores of each student's first result.
      x-roles: [editor, admin]
      parameters:
        - $ref: '#/components/parameters/MockPaperId'
      responses:
        '200':
          description: The distribution.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MockScoreDistribution' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MockPoints:
      { type: number, description: At most two decimal places., minimum: 0.01, maximum: 1000 }
    MockQuestionInput:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
        points: { $ref: '#/components/schemas/MockPoints' }
    MockSectionInput:
      type: object
      required: [name, type, points, questions]
      properties:
        name: { type: string, maxLength: 100, pattern: '\S' }
        type: { $ref: '#/components/schemas/QuestionType' }
        points: { $ref: '#/components/schemas/MockPoints' }
        expectedCount:
          { type: integer, minimum: 1, maximum: 200, x-go-type-skip-optional-pointer: true }
        expectedPoints: { $ref: '#/components/schemas/MockPoints' }
        questions:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/MockQuestionInput' }
    MockPaperInput:
      type: object
      required: [title, subject, durationMin, fullMarks, sections]
      properties:
        title: { type: string, maxLength: 100, pattern: '\S' }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        variant: { type: string, maxLength: 40, x-go-type-skip-optional-pointer: true }
        durationMin: { type: integer, minimum: 1, maximum: 360 }
        fullMarks: { $ref: '#/components/schemas/MockPoints' }
        sections:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/MockSectionInput' }
    MockPaperUpdate:
      type: object
      required: [revision, content]
      properties:
        revision:
          {
            type: integer,
            minimum: 0,
            maximum: 2147483647,
            description: The revision that the edit is based on.,
          }
        content: { $ref: '#/components/schemas/MockPaperInput' }
    MockPaperProblem:
      type: object
      required: [code]
      properties:
        code: { type: string }
        sectionNumber: { type: integer, x-go-type-skip-optional-pointer: true }
        questionNumber: { type: integer, x-go-type-skip-optional-pointer: true }
    MockPaperQuestion:
      type: object
      required: [id, content]
      properties:
        id: { type: string, format: uuid }
        content: { $ref: '#/components/schemas/QuestionContent' }
    MockPaperQuestionIds:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
    StaffMockPaper:
      type: object
      required: [id, revision, published, content, questions, problems]
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer }
        published: { type: boolean }
        content: { $ref: '#/components/schemas/MockPaperInput' }
        questions:
          type: array
          description: The latest version of each question that has one.
          items: { $ref: '#/components/schemas/MockPaperQuestion' }
        problems:
          type: array
          description: What keeps the paper from being published.
          items: { $ref: '#/components/schemas/MockPaperProblem' }
    StaffMockPaperRow:
      type: object
      required: [paper, published, hasProblems, resultCount]
      properties:
        paper: { $ref: '#/components/schemas/MockPaper' }
        published: { type: boolean }
        hasProblems: { type: boolean, description: Students cannot start such a paper. }
        resultCount: { type: integer }
    StaffMockPaperPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StaffMockPaperRow' }
        totalCount: { type: integer }
    MockBlueprintSection:
      type: object
      required: [name, type, questionCount, points, totalPoints]
      properties:
        name: { $ref: '#/components/schemas/LocalizedName' }
        type: { $ref: '#/components/schemas/QuestionType' }
        questionCount: { type: integer }
        points: { type: number }
        totalPoints: { type: number }
    MockBlueprint:
      type: object
      required: [subject, durationMin, sections]
      properties:
        subject: { $ref: '#/components/schemas/SubjectCode' }
        variant: { type: string, x-go-type-skip-optional-pointer: true }
        durationMin: { type: integer }
        sections:
          type: array
          items: { $ref: '#/components/schemas/MockBlueprintSection' }
    MockBlueprintList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MockBlueprint' }
    MockScoreDistribution:
      type: object
      required: [studentCount, meanScore, medianScore, highestScore, bucketCounts]
      properties:
        studentCount: { type: integer }
        meanScore: { type: number }
        medianScore: { type: number }
        highestScore: { type: number }
        bucketCounts:
          type: array
          description: Ten bands of 10% of the objective marks. The last includes 100%.
          items: { type: integer }
