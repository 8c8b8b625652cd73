paths:
  /reminders:
    get:
      operationId: listReminders
      summary: List the user's reminders, course switches and mail preference.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: Everything that decides when the user is reminded.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderList' }
        default: { $ref: '#/components/responses/Error' }
  /reminders/{id}:
    put:
      operationId: saveReminder
      summary: Create or replace a reminder. The latest `at` wins.
      description: A live or homework reminder's `id` is its `refId`. The client makes a custom one's.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderInput' }
      responses:
        '204': { description: 'The reminder is stored, or a later write already was.' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReminder
      summary: Delete a custom reminder for good, or another one unless it was saved after `at`.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - name: at
          in: query
          required: true
          schema: { type: string, format: date-time, maxLength: 40 }
      responses:
        '204': { description: The deletion is stored. }
        default: { $ref: '#/components/responses/Error' }
  /courses/{courseId}/reminder:
    put:
      operationId: setCourseReminder
      summary: Switch the reminders of all of a course's sessions, those added later included.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/CourseId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderSwitch' }
      responses:
        '204': { description: 'The switch is stored, or a later one already was.' }
        default: { $ref: '#/components/responses/Error' }
  /me/reminder-mail:
    put:
      operationId: setReminderMail
      summary: Opt in to or out of reminders by mail.
      x-roles: [student, teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderSwitch' }
      responses:
        '204': { description: 'The preference is stored, or a later one already was.' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ReminderType:
      type: string
      enum: [live, homework, custom]
    ReminderRepeat:
      type: string
      description: Only a custom reminder repeats.
      enum: [none, daily, weekly]
    ReminderInput:
      type: object
      required: [type, enabled, at]
      properties:
        type: { $ref: '#/components/schemas/ReminderType' }
        refId: { type: string, format: uuid, description: The session or homework. }
        title: { type: string, maxLength: 80, description: Required for a custom reminder. }
        fireAt:
          type: string
          format: date-time
          maxLength: 40
          description: The first occurrence. Required for a custom reminder.
        repeat: { $ref: '#/components/schemas/ReminderRepeat' }
        leadMin:
          type: integer
          minimum: 0
          maximum: 10080
          description: Live has 15 by default and at most 120. Homework has 1440 by default.
        enabled: { type: boolean }
        at: { type: string, format: date-time, maxLength: 40 }
    Reminder:
      type: object
      required: [id, type, title, repeat, leadMin, enabled, at]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ReminderType' }
        refId: { type: string, format: uuid }
        title: { type: string, description: Empty unless the reminder is custom. }
        fireAt:
          type: string
          format: date-time
          description: Custom only. Other types fire `leadMin` before their target's current time.
        repeat: { $ref: '#/components/schemas/ReminderRepeat' }
        leadMin: { type: integer }
        enabled: { type: boolean }
        at: { type: string, format: date-time }
    ReminderSwitch:
      type: object
      required: [enabled, at]
      properties:
        enabled: { type: boolean }
        at: { type: string, format: date-time, maxLength: 40 }
    CourseReminder:
      type: object
      description: Decides for each session of the course whose own reminder is absent or older.
      required: [courseId, enabled, at]
      properties:
        courseId: { type: string, format: uuid }
        enabled: { type: boolean }
        at: { type: string, format: date-time }
    ReminderList:
      type: object
      required: [items, courses, isMailEnabled, isMailAvailable]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Reminder' }
        courses:
          type: array
          items: { $ref: '#/components/schemas/CourseReminder' }
        isMailEnabled: { type: boolean }
        isMailAvailable:
          type: boolean
          description: The server sends mail and the user's address is confirmed.
