paths:
  /homework:
    get:
      operationId: listHomework
      summary: List the homework of the courses that the user owns, by due date.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkList' }
        default: { $ref: '#/components/responses/Error' }
  /homework/{homeworkId}:
    get:
      operationId: getHomework
      summary: Get the questions and the user’s answers. Answer keys are withheld until submission.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
      responses:
        '200':
          description: The homework.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkDetail' }
        default: { $ref: '#/components/responses/Error' }
  /homework/{homeworkId}/answers/{questionId}:
    put:
      operationId: saveHomeworkAnswer
      summary: Save a draft answer. The latest `at` wins, and a save after submission changes nothing.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - $ref: '#/components/parameters/HomeworkQuestionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeworkDraftAnswer' }
      responses:
        '204':
          description: The request was handled.
        default: { $ref: '#/components/responses/Error' }
  /homework/{homeworkId}/answers/{questionId}/photos:
    post:
      operationId: uploadHomeworkPhoto
      summary: Add a JPEG or PNG photo of up to 15 MiB to a written answer, which takes at most four.
      x-roles: [student, teacher, editor, admin]
      x-max-body-bytes: 15750000
      x-timeout-seconds: 180
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - $ref: '#/components/parameters/HomeworkQuestionId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The homework with the photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkDetail' }
        default: { $ref: '#/components/responses/Error' }
  /homework/{homeworkId}/photos/{photoId}:
    delete:
      operationId: deleteHomeworkPhoto
      summary: Delete a photo from a draft.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
        - $ref: '#/components/parameters/HomeworkPhotoId'
      responses:
        '200':
          description: The homework without the photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkDetail' }
        default: { $ref: '#/components/responses/Error' }
  /homework/{homeworkId}/submission:
    post:
      operationId: submitHomework
      summary: Grade and lock the draft, with `answers` laid over it. Repeating it returns the first result.
      x-roles: [student, teacher, editor, admin]
      x-max-body-bytes: 2097152
      parameters:
        - $ref: '#/components/parameters/HomeworkId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeworkSubmissionInput' }
      responses:
        '200':
          description: The result, with answer keys.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeworkDetail' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    HomeworkId:
      name: homeworkId
      in: path
      required: true
      schema: { type: string, format: uuid }
    HomeworkQuestionId:
      name: questionId
      in: path
      required: true
      schema: { type: string, format: uuid }
    HomeworkPhotoId:
      name: photoId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    HomeworkState:
      type: string
      enum: [not_started, draft, submitted, late]
    HomeworkResponse:
      type: array
      maxItems: 20
      items: { type: string, maxLength: 5000 }
    Homework:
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
          state,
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
        state: { $ref: '#/components/schemas/HomeworkState' }
        submittedAt: { type: string, format: date-time }
        score: { type: number, description: The points given so far. }
        unmarkedCount: { type: integer, description: Written answers that await the teacher. }
    HomeworkList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Homework' }
    HomeworkPhoto:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: A signed path that lasts an hour. }
    HomeworkAnswer:
      type: object
      required: [questionId, response, photos, comment]
      properties:
        questionId: { type: string, format: uuid }
        response: { $ref: '#/components/schemas/HomeworkResponse' }
        photos:
          type: array
          items: { $ref: '#/components/schemas/HomeworkPhoto' }
        correct: { type: boolean }
        points: { type: number }
        comment: { type: string }
    HomeworkDetail:
      type: object
      required: [homework, questions, answers]
      properties:
        homework: { $ref: '#/components/schemas/Homework' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/Question' }
        answers:
          type: array
          description: One for each question, in the same order.
          items: { $ref: '#/components/schemas/HomeworkAnswer' }
    HomeworkDraftAnswer:
      type: object
      required: [response, at]
      properties:
        response: { $ref: '#/components/schemas/HomeworkResponse' }
        at: { type: string, format: date-time }
    HomeworkFinalAnswer:
      type: object
      required: [questionId, response]
      properties:
        questionId: { type: string, format: uuid }
        response: { $ref: '#/components/schemas/HomeworkResponse' }
    HomeworkSubmissionInput:
      type: object
      required: [answers]
      properties:
        answers:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/HomeworkFinalAnswer' }
