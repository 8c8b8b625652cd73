paths:
  /auth/session:
    post:
      operationId: createAuthSession
      summary: Exchange the one-time code from the hosted sign-in page for a token.
      description: |
        `GET /auth/sign-in?redirectUri&codeChallenge&state[&language]` redirects to
        `redirectUri?code&state`. The code works once, for five minutes. `codeChallenge` is the
        unpadded base64url SHA-256 of `codeVerifier` (PKCE S256). A refusal is `invalid_code`.
      x-roles: [public]
      x-max-body-bytes: 4096
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, codeVerifier]
              properties:
                code: { type: string, minLength: 1, maxLength: 128 }
                codeVerifier: { type: string, minLength: 43, maxLength: 128 }
      responses:
        '200':
          description: The bearer token and its user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthSession' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAuthSession
      summary: Sign out, which revokes the token of this request.
      x-roles: [student, teacher, editor, admin]
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Change the display name, the language or both.
      x-roles: [student, teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { type: string, minLength: 1, maxLength: 50 }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Erase the account and all its data. Its tokens then get `account_deleted`.
      x-roles: [student, teacher, editor, admin]
      responses:
        '204': { description: The account is erased. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Role:
      type: string
      enum: [student, teacher, editor, admin]
    Language:
      type: string
      enum: [en, zh]
    User:
      type: object
      required: [id, authSubject, displayName, email, emailConfirmed, role, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        authSubject: { type: string, maxLength: 64 }
        displayName: { type: string, maxLength: 50 }
        email: { type: string, maxLength: 254 }
        emailConfirmed: { type: boolean }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
    AuthSession:
      type: object
      required: [token, user]
      properties:
        token: { type: string, maxLength: 1024 }
        user: { $ref: '#/components/schemas/User' }
