paths:
  /courses:
    get:
      operationId: listCourses
      summary: List the published courses, and unpublished ones that the user owns or teaches.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The courses in order of creation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseList' }
        default: { $ref: '#/components/responses/Error' }
  /courses/{courseId}:
    get:
      operationId: getCourse
      summary: Get a course with its syllabus and the titles of its materials.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      responses:
        '200':
          description: The course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /courses/{courseId}/join:
    post:
      operationId: joinCourse
      summary: Join a free course. A paid one is refused with `course_not_free`.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      responses:
        '204': { description: The user owns the course. }
        default: { $ref: '#/components/responses/Error' }
  /me/sessions:
    get:
      operationId: listOwnedSessions
      summary: List the sessions of the courses that the user owns or teaches, cancelled ones too.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The sessions in start order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseSessionList' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}:
    get:
      operationId: getCourseSession
      summary: Get a session of a course that the user can see.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseSession' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/position:
    put:
      operationId: savePlaybackPosition
      summary: Store the resume position. The latest `at` wins.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaybackPosition' }
      responses:
        '204': { description: This position or a later one is stored. }
        default: { $ref: '#/components/responses/Error' }
  /materials/{materialId}/link:
    post:
      operationId: createMaterialLink
      summary: Sign a link to a material. A non-owner is refused with `course_not_owned`.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/MaterialId'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaLink' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    CourseId:
      name: courseId
      in: path
      required: true
      schema: { type: string, format: uuid }
    SessionId:
      name: sessionId
      in: path
      required: true
      schema: { type: string, format: uuid }
    MaterialId:
      name: materialId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    CourseTeacher:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    Course:
      type: object
      required:
        [
          id,
          title,
          description,
          category,
          subject,
          priceLabel,
          published,
          teachers,
          isOwned,
          isTeaching,
          isLive,
          sessionCount,
          replayCount,
          completedCount,
          totalMinutes,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/SubjectCategory' }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        productId: { type: string, description: Absent for a free course. }
        priceLabel: { type: string }
        coverUrl: { type: string, description: The path of a figure. }
        published: { type: boolean }
        teachers:
          type: array
          items: { $ref: '#/components/schemas/CourseTeacher' }
        isOwned: { type: boolean }
        isTeaching: { type: boolean, description: The user is one of its teachers or an admin. }
        isLive: { type: boolean }
        sessionCount: { type: integer, description: Cancelled sessions are not counted. }
        replayCount: { type: integer }
        completedCount: { type: integer, description: The sessions that the user has watched. }
        totalMinutes: { type: integer }
        firstStartAt: { type: string, format: date-time }
        nextStartAt: { type: string, format: date-time }
        ownerCount: { type: integer, description: Sent by staff operations only. }
    CourseList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Course' }
    CourseDetail:
      type: object
      required: [course, sessions, materials]
      properties:
        course: { $ref: '#/components/schemas/Course' }
        sessions:
          type: array
          items: { $ref: '#/components/schemas/CourseSession' }
        materials:
          type: array
          items: { $ref: '#/components/schemas/Material' }
    SessionState:
      type: string
      enum: [scheduled, live, ended, replay_ready, cancelled]
    CourseSession:
      type: object
      required:
        [id, courseId, courseTitle, subject, title, startAt, durationMin, state, isCompleted]
      properties:
        id: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        title: { type: string }
        startAt: { type: string, format: date-time }
        durationMin: { type: integer }
        state: { $ref: '#/components/schemas/SessionState' }
        startedAt: { type: string, format: date-time, description: When the teacher went live. }
        replaySeconds: { type: integer }
        isReplayMissing:
          type: boolean
          description: Present when the class ended without usable video, until a replay is uploaded.
        position: { $ref: '#/components/schemas/PlaybackPosition' }
        isCompleted: { type: boolean }
    CourseSessionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/CourseSession' }
    PlaybackPosition:
      type: object
      required: [seconds, at]
      properties:
        seconds: { type: integer, minimum: 0, maximum: 86400 }
        at: { type: string, format: date-time, maxLength: 40 }
    Material:
      type: object
      required: [id, courseId, title, extension, contentType, byteCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        sessionId:
          { type: string, format: uuid, description: Absent for a material of the whole course. }
        title: { type: string }
        extension: { type: string, description: One of pdf png jpg mp3 docx pptx xlsx zip. }
        contentType: { type: string }
        byteCount: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
    MediaLink:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string, description: A path on this server that needs no bearer token. }
        expiresAt: { type: string, format: date-time }
