paths:
  /auth/session:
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
