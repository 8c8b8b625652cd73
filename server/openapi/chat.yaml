paths:
  /sessions/{sessionId}/messages:
    get:
      operationId: listChatMessages
      summary: List a session's chat, for the owners and teachers of its course.
      description: |
        Without `after`, the latest messages before `before`, oldest first, deleted ones left out.
        With `after`, the messages that were sent or changed since, in the order of
        `changeSequence`, deleted ones included. docs/chat.md describes the Socket.IO events.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/ChatFilter' }
        - name: before
          in: query
          description: A `sequence`.
          schema: { type: integer, format: int64, minimum: 1 }
        - name: after
          in: query
          description: A `changeSequence`. It cannot be combined with `before` or `filter`.
          schema: { type: integer, format: int64, minimum: 0 }
        - name: limit
          in: query
          description: The default is 100.
          schema: { type: integer, minimum: 1, maximum: 500 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /staff/messages/{messageId}/reply:
    put:
      operationId: saveChatReply
      summary: Answer a question in writing, or replace its reply. This marks it answered.
      x-roles: [teacher, admin]
      parameters:
        - name: messageId
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              properties:
                text: { type: string, minLength: 1, maxLength: 2000 }
      responses:
        '200':
          description: The question with its reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ChatFilter:
      type: string
      enum: [all, questions, answered]
    ChatMessage:
      type: object
      required:
        [
          id,
          sessionId,
          userId,
          displayName,
          isTeacher,
          text,
          isQuestion,
          answered,
          sentAt,
          sequence,
          changeSequence,
        ]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        displayName: { type: string }
        isTeacher: { type: boolean }
        text: { type: string }
        isQuestion: { type: boolean }
        answered: { type: boolean }
        reply: { type: string, description: The teacher's written answer. }
        deleted: { type: boolean, description: Present only when true. }
        sentAt: { type: string, format: date-time }
        sequence: { type: integer, format: int64, description: Orders the session's messages. }
        changeSequence:
          type: integer
          format: int64
          description: The sequence number of the latest change. Of two copies, the higher is newer.
        offsetSeconds:
          type: integer
          description: With the filter `answered`, the question's moment in the replay, if it has one.
    ChatMessagePage:
      type: object
      required: [items, hasMore]
      properties:
        items:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/ChatMessage' }
        hasMore: { type: boolean }
