paths:
  /staff/users:
    get:
      operationId: listUsers
      summary: List accounts, newest first.
      x-roles: [admin]
      parameters:
        - name: search
          in: query
          description: Part of a display name or an email, in any case.
          schema: { type: string, maxLength: 100 }
        - name: role
          in: query
          schema: { $ref: '#/components/schemas/Role' }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/UserState' }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of accounts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedUserPage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/users/{userId}/role:
    put:
      operationId: setUserRole
      summary: Change a role, which revokes the user's tokens.
      description: Demoting the only active admin is refused with `last_admin`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ManagedUserId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '204': { description: The user has the role. }
        default: { $ref: '#/components/responses/Error' }
  /staff/users/{userId}/suspension:
    put:
      operationId: suspendUser
      summary: Revoke the user's tokens and refuse their sign-ins. Their data stays.
      description: Suspending the only active admin is refused with `last_admin`.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ManagedUserId'
      responses:
        '204': { description: The user is suspended. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: reinstateUser
      summary: Let a suspended user sign in again.
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/ManagedUserId'
      responses:
        '204': { description: The user is active. }
        default: { $ref: '#/components/responses/Error' }
  /staff/invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that can still be accepted, newest first.
      x-roles: [admin]
      responses:
        '200':
          description: The invitations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvitation
      summary: Mail a link that creates a staff account. It works once, for seven days.
      description: |
        It replaces an earlier invitation to the same address. An address that has an account is
        refused with `email_taken`.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role, language]
              properties:
                email: { type: string, maxLength: 254 }
                role: { $ref: '#/components/schemas/Role' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /staff/invitations/{invitationId}:
    delete:
      operationId: revokeInvitation
      summary: End an invitation's link.
      x-roles: [admin]
      parameters:
        - name: invitationId
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204': { description: The link no longer works. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ManagedUserId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    UserState:
      type: string
      enum: [active, suspended]
    ManagedUser:
      type: object
      required: [id, displayName, email, role, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, maxLength: 50 }
        email: { type: string, maxLength: 254 }
        role: { $ref: '#/components/schemas/Role' }
        state: { $ref: '#/components/schemas/UserState' }
        createdAt: { type: string, format: date-time }
    ManagedUserPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/ManagedUser' }
        totalCount: { type: integer }
    Invitation:
      type: object
      required: [id, email, role, language, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        expiresAt: { type: string, format: date-time }
        link:
          type: string
          maxLength: 2000
          description: Sent once, and only by a server without mail, for the admin to pass on.
    InvitationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Invitation' }
