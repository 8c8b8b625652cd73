paths:
  /staff/courses:
    get:
      operationId: listStaffCourses
      summary: List every course for an admin, and their own for a teacher.
      x-roles: [teacher, admin]
      responses:
        '200':
          description: The courses in order of creation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCourse
      summary: Create an unpublished course.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CourseInput' }
      responses:
        '201':
          description: The course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}:
    get:
      operationId: getStaffCourse
      summary: Get a course that the user teaches.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      responses:
        '200':
          description: The course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseDetail' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCourse
      summary: Replace a course's details and teachers.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CourseInput' }
      responses:
        '200':
          description: The course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/publication:
    put:
      operationId: publishCourse
      summary: Show a course to every student.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      responses:
        '204': { description: The course is published. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unpublishCourse
      summary: Hide a course. Its owners keep access.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      responses:
        '204': { description: The course is unpublished. }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/sessions:
    post:
      operationId: createSessionSeries
      summary: Create one session per title, a week apart at the same local time.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionSeriesInput' }
      responses:
        '201':
          description: The new sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseSessionList' }
        default: { $ref: '#/components/responses/Error' }
  /staff/sessions/{sessionId}:
    put:
      operationId: updateCourseSession
      summary: Rename or reschedule a session. Only a scheduled session can move.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionInput' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourseSession' }
        default: { $ref: '#/components/responses/Error' }
  /staff/sessions/{sessionId}/cancellation:
    put:
      operationId: cancelCourseSession
      summary: Cancel a scheduled session.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '204': { description: The session is cancelled. }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/materials:
    post:
      operationId: uploadMaterial
      summary: Attach a file of up to 100 MiB to a course or to one of its sessions.
      description: |
        The title is the file name without its extension. Content that is not PDF, PNG, JPEG, MP3,
        DOCX, PPTX, XLSX or ZIP is refused with `material_unsupported`.
      x-roles: [teacher, admin]
      x-max-body-bytes: 104900000
      x-timeout-seconds: 900
      parameters:
        - $ref: '#/components/parameters/CourseId'
        - name: sessionId
          in: query
          schema: { type: string, format: uuid }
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
          description: The material.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Material' }
        default: { $ref: '#/components/responses/Error' }
  /staff/materials/{materialId}:
    delete:
      operationId: deleteMaterial
      summary: Delete a material and its file.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/MaterialId'
      responses:
        '204': { description: The material is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/roster:
    get:
      operationId: listRoster
      summary: List a course's owners, newest first.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
        - name: search
          in: query
          description: Part of a display name or an email, in any case.
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of owners.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: grantCourse
      summary: Give a course to the account with this email.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GrantInput' }
      responses:
        '204': { description: The account owns the course. }
        default: { $ref: '#/components/responses/Error' }
  /staff/courses/{courseId}/roster/{userId}:
    delete:
      operationId: revokeCourse
      summary: End an owner's access.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
        - $ref: '#/components/parameters/ManagedUserId'
      responses:
        '204': { description: The account does not own the course. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    CourseInput:
      type: object
      required: [title, description, subject, priceLabel, teacherIds]
      properties:
        title: { type: string, maxLength: 100 }
        description: { type: string, maxLength: 2000 }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        productId:
          type: string
          maxLength: 150
          pattern: '^[A-Za-z0-9._-]+$'
          description: The stores' product id. A course without one is free and has no priceLabel.
        priceLabel: { type: string, maxLength: 20 }
        coverUrl:
          type: string
          maxLength: 100
          pattern: '^/figures/[0-9a-f]{64}\.[a-z]+$'
          description: A url from `POST /staff/figures`.
        teacherIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items: { type: string, format: uuid }
    SessionSeriesInput:
      type: object
      required: [titles, firstDate, time, timeZone, durationMin]
      properties:
        titles:
          type: array
          minItems: 1
          maxItems: 60
          items: { type: string, maxLength: 100 }
        firstDate: { type: string, format: date, maxLength: 10 }
        time: { type: string, maxLength: 5, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: An IANA name. }
        durationMin: { type: integer, minimum: 5, maximum: 480 }
    SessionInput:
      type: object
      required: [title, startAt, durationMin]
      properties:
        title: { type: string, maxLength: 100 }
        startAt: { type: string, format: date-time, maxLength: 40 }
        durationMin: { type: integer, minimum: 5, maximum: 480 }
    GrantInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    EntitlementSource:
      type: string
      enum: [store, free, staff]
    RosterEntry:
      type: object
      required: [userId, displayName, email, source, grantedAt, completedCount]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        source: { $ref: '#/components/schemas/EntitlementSource' }
        grantedAt: { type: string, format: date-time }
        completedCount: { type: integer }
    RosterPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/RosterEntry' }
        totalCount: { type: integer }
