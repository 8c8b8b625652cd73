paths:
  /staff/courses/{courseId}/homework:
    get:
      operationId: listCourseHomework
      summary: List a course’s homework with the class’s progress, latest due date first.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      responses:
        '200':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffHomeworkList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/homework:
    post:
      operationId: createHomework
      summary: Set homework from the latest versions of questions. A passage group is taken whole.
      x-roles: [teacher, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeworkInput' }
      responses:
        '201':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffHomeworkDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/homework/{homeworkId}:
    get:
      operationId: getStaffHomework
      summary: Get homework with how often each question was missed.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
      responses:
        '200':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffHomeworkDetail' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateHomework
      summary: Rename homework or move its due date. A move can clear `late` but never sets it.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeworkChange' }
      responses:
        '204':
          description: The homework is saved.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteHomework
      summary: Delete homework that nobody has submitted.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
      responses:
        '204':
          description: The homework is deleted.
        default: { $ref: '#/components/responses/Error' }
  /staff/homework/{homeworkId}/submissions:
    get:
      operationId: listHomeworkSubmissions
      summary: List the course’s owners with their state, unmarked submissions first.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/HomeworkState' }
      responses:
        '200':
          description: One page of students.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkStudentPage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/homework/{homeworkId}/submissions/{userId}:
    get:
      operationId: getHomeworkSubmission
      summary: Get a student’s submitted answers. A draft is private.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - $ref: '#/components/parameters/HomeworkStudentId'
      responses:
        '200':
          description: The submission.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkSubmission' }
        default: { $ref: '#/components/responses/Error' }
  /staff/homework/{homeworkId}/submissions/{userId}/marks/{questionId}:
    put:
      operationId: markHomeworkAnswer
      summary: Give a written answer its points and a comment, replacing an earlier mark.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - $ref: '#/components/parameters/HomeworkStudentId'
        - $ref: '#/components/parameters/HomeworkQuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeworkMark' }
      responses:
        '204':
          description: The mark is saved.
        default: { $ref: '#/components/responses/Error' }
  /staff/homework/{homeworkId}/export:
    get:
      operationId: exportHomeworkScores
      summary: Get every owner’s scores as a workbook, in the user’s language.
      x-roles: [teacher, admin]
      x-timeout-seconds: 120
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - name: timeZone
          in: query
          required: true
          description: The IANA time zone of the submission times.
          schema: { type: string, minLength: 1, maxLength: 64 }
      responses:
        '200': { $ref: '#/components/responses/Workbook' }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/questions:
    get:
      operationId: listCourseQuestions
      summary: List the questions that belong to a course, newest first.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseQuestionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCourseQuestion
      summary: Publish a question for one course’s homework, outside the practice bank.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionContent' }
      responses:
        '201':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/questions/{questionId}:
    put:
      operationId: updateCourseQuestion
      summary: Publish the next version. Homework that is already set keeps its own.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
        - $ref: '#/components/parameters/HomeworkQuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionContent' }
      responses:
        '200':
          description: The question.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseQuestion' }
        default: { $ref: '#/components/responses/Error' }
  /staff/withheld-questions:
    get:
      operationId: listWithheldQuestions
      summary: List the bank’s questions in homework that is not yet due, or that an owner has not submitted.
      x-roles: [editor, admin]
      parameters:
        - name: subject
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SubjectCode' }
      responses:
        '200':
          description: Each question once, with its homework that is due last.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WithheldQuestionList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    HomeworkStudentId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    HomeworkInput:
      type: object
      required: [sessionId, title, dueAt, questionIds]
      properties:
        sessionId: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 100 }
        dueAt: { type: string, format: date-time }
        questionIds:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items: { type: string, format: uuid }
    HomeworkChange:
      type: object
      required: [title, dueAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        dueAt: { type: string, format: date-time }
    StaffHomework:
      type: object
      required:
        [
          id,
          sessionId,
          sessionTitle,
          courseId,
          courseTitle,
          subject,
          title,
          dueAt,
          questionCount,
          totalPoints,
          studentCount,
          submittedCount,
          lateCount,
          unmarkedCount,
        ]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        sessionTitle: { type: string }
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        title: { type: string }
        dueAt: { type: string, format: date-time }
        questionCount: { type: integer }
        totalPoints: { type: number }
        studentCount: { type: integer }
        submittedCount: { type: integer, description: Late submissions included. }
        lateCount: { type: integer }
        unmarkedCount: { type: integer, description: Submissions with an unmarked answer. }
        averageScore: { type: number, description: Of the fully marked submissions. }
    StaffHomeworkList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StaffHomework' }
    WithheldQuestion:
      type: object
      required: [questionId, homeworkTitle, courseTitle, dueAt]
      properties:
        questionId: { type: string, format: uuid }
        homeworkTitle: { type: string }
        courseTitle: { type: string }
        dueAt: { type: string, format: date-time }
    WithheldQuestionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WithheldQuestion' }
    HomeworkQuestionResult:
      type: object
      required: [id, content, inPracticeBank, gradedCount, missedCount]
      properties:
        id: { type: string, format: uuid }
        content: { $ref: '#/components/schemas/QuestionContent' }
        inPracticeBank: { type: boolean }
        gradedCount: { type: integer }
        missedCount: { type: integer }
    StaffHomeworkDetail:
      type: object
      required: [homework, questions]
      properties:
        homework: { $ref: '#/components/schemas/StaffHomework' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/HomeworkQuestionResult' }
    HomeworkStudent:
      type: object
      required: [userId, displayName, email, state, unmarkedCount]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        state: { $ref: '#/components/schemas/HomeworkState' }
        submittedAt: { type: string, format: date-time }
        score: { type: number }
        unmarkedCount: { type: integer }
    HomeworkStudentPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HomeworkStudent' }
        totalCount: { type: integer }
    HomeworkSubmission:
      type: object
      required: [student, answers]
      properties:
        student: { $ref: '#/components/schemas/HomeworkStudent' }
        answers:
          type: array
          items: { $ref: '#/components/schemas/HomeworkAnswer' }
        nextUnmarkedUserId: { type: string, format: uuid }
    HomeworkMark:
      type: object
      required: [points, comment]
      properties:
        points: { type: number, minimum: 0, maximum: 1000 }
        comment: { type: string, maxLength: 2000 }
    CourseQuestion:
      type: object
      required: [id, content, canRegrade]
      properties:
        id: { type: string, format: uuid }
        content: { $ref: '#/components/schemas/QuestionContent' }
        canRegrade: { type: boolean }
    CourseQuestionPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CourseQuestion' }
        totalCount: { type: integer }
