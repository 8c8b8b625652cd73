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
