paths:
  /staff/activity:
    get:
      operationId: getStudentActivity
      summary: Count students and their attempts over the last days, today included.
      description: Days are in Beijing time. A student is active on a day with at least one attempt.
      x-roles: [teacher, editor, admin]
      parameters:
        - name: dayCount
          in: query
          required: true
          schema: { type: integer, minimum: 1, maximum: 90 }
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentActivity' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ActivityTotals:
      type: object
      required: [activeStudentCount, newStudentCount, attemptCount]
      properties:
        activeStudentCount: { type: integer }
        newStudentCount: { type: integer }
        attemptCount: { type: integer }
    ActivityDay:
      type: object
      required: [date, activeStudentCount, attemptCount]
      properties:
        date: { type: string, format: date }
        activeStudentCount: { type: integer }
        attemptCount: { type: integer }
    StudentActivity:
      type: object
      required: [studentCount, current, previous, days]
      description: '`previous` covers the `dayCount` days before those of `current`.'
      properties:
        studentCount: { type: integer }
        current: { $ref: '#/components/schemas/ActivityTotals' }
        previous: { $ref: '#/components/schemas/ActivityTotals' }
        days:
          type: array
          maxItems: 90
          description: Every day of `current`, oldest first.
          items: { $ref: '#/components/schemas/ActivityDay' }
