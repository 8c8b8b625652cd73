paths:
  /me/notes:
    get:
      operationId: listQuestionNotes
      summary: List the questions that the user has a note on or has made a favourite, latest change first.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The notes, without their questions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuestionNoteList' }
        default: { $ref: '#/components/responses/Error' }
  /me/notes/{questionId}:
    patch:
      operationId: saveQuestionNote
      summary: Set a note's text, its favourite flag or both. For each, the latest `at` wins.
      description: With `baseText`, text that differs from it is kept above the new text, whatever `at` is. A merged note of over 10,000 characters gets 409 `note_too_long`.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - { name: questionId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [at]
              properties:
                text: { type: string, maxLength: 2000, description: Empty text removes the note. }
                baseText:
                  {
                    type: string,
                    maxLength: 10000,
                    description: The text that `text` was edited from.,
                  }
                isFavourite: { type: boolean }
                at: { type: string, format: date-time, maxLength: 40 }
      responses:
        '204': { description: 'The change is stored, or a later one was already.' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    QuestionNote:
      type: object
      required: [questionId, text, isFavourite]
      properties:
        questionId: { type: string, format: uuid }
        text: { type: string }
        isFavourite: { type: boolean }
    QuestionNoteList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuestionNote' }
