# Generated from server/openapi/ by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Ashore API
  version: 0.1.0
  description: >
    Every operation declares these extensions, which the server enforces before
    it reads the body:


    - `x-roles` (required): the roles that may call it, or `[public]` for no
    token.

    - `x-max-body-bytes`: the request body limit. The default is 1 MiB.

    - `x-timeout-seconds`: the time to read, handle and answer. The default is
    30.


    Every response has an `X-Server-Time` header in epoch milliseconds.
security:
  - bearerAuth: []
paths:
  /auth/session:
    post:
      operationId: createAuthSession
      summary: Exchange the one-time code from the hosted sign-in page for a token.
      description: >
        `GET /auth/sign-in?redirectUri&codeChallenge&state[&language]` redirects
        to

        `redirectUri?code&state`. The code works once, for five minutes.
        `codeChallenge` is the

        unpadded base64url SHA-256 of `codeVerifier` (PKCE S256). A refusal is
        `invalid_code`.
      x-roles:
        - public
      x-max-body-bytes: 4096
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - codeVerifier
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 128
                codeVerifier:
                  type: string
                  minLength: 43
                  maxLength: 128
      responses:
        "200":
          description: The bearer token and its user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAuthSession
      summary: Sign out, which revokes the token of this request.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "204":
          description: The token is revoked.
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCurrentUser
      summary: Change the display name, the language or both.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  minLength: 1
                  maxLength: 50
                language:
                  $ref: "#/components/schemas/Language"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCurrentUser
      summary: Erase the account and all its data. Its tokens then get
        `account_deleted`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "204":
          description: The account is erased.
        default:
          $ref: "#/components/responses/Error"
  /me/profile:
    get:
      operationId: getProfile
      summary: Get the student's profile. Before onboarding the error is
        `profile_not_found`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: saveProfile
      summary: Create or replace the profile. The plan changes only on `POST /plans`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Profile"
      responses:
        "200":
          description: The stored profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
  /plans:
    post:
      operationId: createPlan
      summary: Generate the plan from the profile, keeping past days and every tick.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "201":
          description: The new current plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
        default:
          $ref: "#/components/responses/Error"
  /plans/current:
    get:
      operationId: getCurrentPlan
      summary: Get the plan. Until one is generated the error is `plan_not_found`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The current plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
        default:
          $ref: "#/components/responses/Error"
  /plan-tasks/{id}:
    put:
      operationId: setPlanTaskDone
      summary: Tick or untick a task. The latest `at` wins, and the task need not be
        in the plan.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - done
                - at
              properties:
                done:
                  type: boolean
                at:
                  type: string
                  format: date-time
                  maxLength: 40
      responses:
        "204":
          description: The tick is stored, or a later one already was.
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable identifier that clients translate.
        message:
          type: string
        fields:
          type: object
          description: The reason for each invalid field, keyed by its dotted path.
          additionalProperties:
            type: string
    LocalizedName:
      type: object
      required:
        - en
        - zh
      properties:
        en:
          type: string
          maxLength: 200
        zh:
          type: string
          maxLength: 200
    Role:
      type: string
      enum:
        - student
        - teacher
        - editor
        - admin
    Language:
      type: string
      enum:
        - en
        - zh
    User:
      type: object
      required:
        - id
        - authSubject
        - displayName
        - email
        - emailConfirmed
        - role
        - language
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        authSubject:
          type: string
          maxLength: 64
        displayName:
          type: string
          maxLength: 50
        email:
          type: string
          maxLength: 254
        emailConfirmed:
          type: boolean
        role:
          $ref: "#/components/schemas/Role"
        language:
          $ref: "#/components/schemas/Language"
        createdAt:
          type: string
          format: date-time
    AuthSession:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
          maxLength: 1024
        user:
          $ref: "#/components/schemas/User"
    Profile:
      type: object
      required:
        - targetTier
        - track
        - specialSubject
        - levels
        - examDate
        - hoursPerDay
        - timeZone
      properties:
        targetTier:
          type: string
          enum:
            - top
            - key
            - regular
        track:
          type: string
          enum:
            - academic
            - professional
        specialSubject:
          type: string
          minLength: 1
          maxLength: 64
          description: A subject code.
        levels:
          type: object
          description: The level in each of the student's subjects, keyed by subject code.
          minProperties: 1
          maxProperties: 6
          additionalProperties:
            type: integer
            minimum: 1
            maximum: 5
        variants:
          type: object
          description: Variant codes keyed by subject code. A subject without one has
            every chapter.
          maxProperties: 6
          additionalProperties:
            type: string
            maxLength: 64
        examDate:
          type: string
          format: date
          maxLength: 10
        hoursPerDay:
          type: integer
          minimum: 1
          maximum: 14
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA name.
    Plan:
      type: object
      required:
        - id
        - userId
        - generatedAt
        - examDate
        - phases
        - shares
        - weeks
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        generatedAt:
          type: string
          format: date-time
        examDate:
          type: string
          format: date
        phases:
          type: array
          description: The phases from the day of generation to the day before the exam.
          items:
            $ref: "#/components/schemas/PlanPhase"
        shares:
          type: array
          items:
            $ref: "#/components/schemas/PlanShare"
        weeks:
          type: array
          description: Every week that has tasks, including those kept from earlier plans.
          items:
            $ref: "#/components/schemas/PlanWeek"
    PlanPhaseName:
      type: string
      enum:
        - foundation
        - strengthening
        - sprint
    PlanPhase:
      type: object
      required:
        - name
        - startDate
        - dayCount
      properties:
        name:
          $ref: "#/components/schemas/PlanPhaseName"
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
    PlanShare:
      type: object
      description: A subject's portion of a day without sessions, and the inputs of
        its weight.
      required:
        - subject
        - level
        - fullMarks
        - minutes
        - percent
      properties:
        subject:
          type: string
        level:
          type: integer
        fullMarks:
          type: integer
        minutes:
          type: integer
        percent:
          type: integer
    PlanWeek:
      type: object
      description: Monday to Sunday. `phase` is that of the week's first day with tasks.
      required:
        - startDate
        - phase
        - tasks
      properties:
        startDate:
          type: string
          format: date
        phase:
          $ref: "#/components/schemas/PlanPhaseName"
        tasks:
          type: array
          items:
            $ref: "#/components/schemas/PlanTask"
    PlanTask:
      type: object
      required:
        - id
        - date
        - subject
        - kind
        - minutes
        - done
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        subject:
          type: string
        kind:
          type: string
          enum:
            - session
            - study
            - drill
            - mixed
            - review
        refId:
          type: string
          format: uuid
          description: The session of a `session`, or the chapter of a `study` or `drill`.
        part:
          type: integer
          description: Numbers the pieces of work over 120 minutes.
        minutes:
          type: integer
        done:
          type: boolean
