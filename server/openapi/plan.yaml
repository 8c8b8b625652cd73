paths:
  /me/profile:
    get:
      operationId: getProfile
      summary: Get the student's profile. Before onboarding the error is `profile_not_found`.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveProfile
      summary: Create or replace the profile. The plan changes only on `POST /plans`.
      x-roles: [student, teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Profile' }
      responses:
        '200':
          description: The stored profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /plans:
    post:
      operationId: createPlan
      summary: Generate the plan from the profile, keeping past days and every tick.
      x-roles: [student, teacher, editor, admin]
      responses:
        '201':
          description: The new current plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /plans/current:
    get:
      operationId: getCurrentPlan
      summary: Get the plan. Until one is generated the error is `plan_not_found`.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The current plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /plans/current/weak-chapters:
    put:
      operationId: setWeakChapters
      summary: Give every other remaining Strengthening day to these chapters. The phases keep their dates.
      x-roles: [student, teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [chapterIds]
              properties:
                chapterIds:
                  type: array
                  maxItems: 500
                  items: { type: string, format: uuid }
      responses:
        '200':
          description: The updated plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /plan-tasks/{id}:
    put:
      operationId: setPlanTaskDone
      summary: Tick or untick a task. The latest `at` wins, and the task need not be in the plan.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [done, at]
              properties:
                done: { type: boolean }
                at: { type: string, format: date-time, maxLength: 40 }
      responses:
        '204': { description: 'The tick is stored, or a later one already was.' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Profile:
      type: object
      required: [targetTier, track, specialSubject, levels, examDate, hoursPerDay, timeZone]
      properties:
        targetTier: { type: string, enum: [top, key, regular] }
        track: { type: string, enum: [academic, professional] }
        specialSubject: { type: string, minLength: 1, maxLength: 64, description: A subject code. }
        levels:
          type: object
          description: The level in each of the student's subjects, keyed by subject code.
          minProperties: 1
          maxProperties: 6
          additionalProperties: { type: integer, minimum: 1, maximum: 5 }
        variants:
          type: object
          description: Variant codes keyed by subject code. A subject without one has every chapter.
          maxProperties: 6
          additionalProperties: { type: string, maxLength: 64 }
        examDate: { type: string, format: date, maxLength: 10 }
        hoursPerDay: { type: integer, minimum: 1, maximum: 14 }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: An IANA name. }
    Plan:
      type: object
      required: [id, userId, generatedAt, examDate, phases, shares, weakChapterIds, weeks]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        generatedAt: { type: string, format: date-time }
        examDate: { type: string, format: date }
        phases:
          type: array
          description: The phases from the day of generation to the day before the exam.
          items: { $ref: '#/components/schemas/PlanPhase' }
        shares:
          type: array
          items: { $ref: '#/components/schemas/PlanShare' }
        weakChapterIds:
          type: array
          items: { type: string, format: uuid }
        weeks:
          type: array
          description: Every week that has tasks, including those kept from earlier plans.
          items: { $ref: '#/components/schemas/PlanWeek' }
    PlanPhaseName:
      type: string
      enum: [foundation, strengthening, sprint]
    PlanPhase:
      type: object
      required: [name, startDate, dayCount]
      properties:
        name: { $ref: '#/components/schemas/PlanPhaseName' }
        startDate: { type: string, format: date }
        dayCount: { type: integer }
    PlanShare:
      type: object
      description: A subject's portion of a day without sessions, and the inputs of its weight.
      required: [subject, level, fullMarks, minutes, percent]
      properties:
        subject: { type: string }
        level: { type: integer }
        fullMarks: { type: integer }
        minutes: { type: integer }
        percent: { type: integer }
    PlanWeek:
      type: object
      description: Monday to Sunday. `phase` is that of the week's first day with tasks.
      required: [startDate, phase, tasks]
      properties:
        startDate: { type: string, format: date }
        phase: { $ref: '#/components/schemas/PlanPhaseName' }
        tasks:
          type: array
          items: { $ref: '#/components/schemas/PlanTask' }
    PlanTask:
      type: object
      required: [id, date, subject, kind, minutes, done]
      properties:
        id: { type: string, format: uuid }
        date: { type: string, format: date }
        subject: { type: string }
        kind: { type: string, enum: [session, study, drill, mixed, paper, review] }
        refId:
          type: string
          format: uuid
          description: The session of a `session`, or the chapter of a `study` or `drill`.
        part: { type: integer, description: Numbers the pieces of work over 120 minutes. }
        minutes: { type: integer }
        done: { type: boolean }
