paths:
  /staff/audit-log:
    get:
      operationId: listAuditEntries
      summary: List staff changes, newest first.
      x-roles: [admin]
      parameters:
        - name: actorId
          in: query
          schema: { type: string, format: uuid }
        - name: action
          in: query
          description: An action such as `question.publish`, or its prefix, such as `question.`.
          schema: { type: string, maxLength: 100 }
        - name: targetId
          in: query
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/PageNumber'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    PageNumber:
      name: page
      in: query
      description: The 1-based page number.
      schema: { type: integer, minimum: 1, maximum: 1000000 }
    PageSize:
      name: pageSize
      in: query
      description: The default is 20.
      schema: { type: integer, minimum: 1, maximum: 100 }
  schemas:
    AuditEntry:
      type: object
      required: [id, at, action, targetId, details]
      properties:
        id: { type: integer, format: int64 }
        at: { type: string, format: date-time }
        actorId:
          type: string
          format: uuid
          description: Absent for the command line and for a deleted account.
        actorName: { type: string }
        action: { type: string, description: 'The kind of target and a verb: `question.publish`.' }
        targetId: { type: string }
        targetName:
          type: string
          description: The current name of the changed account or course, if `details` has none.
        details: { type: object, additionalProperties: true }
    AuditEntryPage:
      type: object
      required: [items, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
        totalCount: { type: integer }
