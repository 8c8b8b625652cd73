openapi: 3.0.3
info:
  title: Ashore API
  version: 0.2.0
  description: |
    Every operation declares these extensions, which the server enforces before it reads the body:

    - `x-roles` (required): the roles that may call it, or `[public]` for no token.
    - `x-max-body-bytes`: the request body limit. The default is 1 MiB.
    - `x-timeout-seconds`: the time to read, handle and answer. The default is 30.

    Every response has an `X-Server-Time` header in epoch milliseconds.
security:
  - bearerAuth: []
paths: {}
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
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable identifier that clients translate. }
        message: { type: string }
        fields:
          type: object
          description: The reason for each invalid field, keyed by its dotted path.
          additionalProperties: { type: string }
    LocalizedName:
      type: object
      required: [en, zh]
      properties:
        en: { type: string, maxLength: 200 }
        zh: { type: string, maxLength: 200 }
