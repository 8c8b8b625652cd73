paths:
  /figures/{name}:
    get:
      operationId: getFigure
      summary: Get a question's figure. The name is the SHA-256 of the file, so it never changes.
      x-roles: [public]
      parameters:
        - name: name
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /staff/figures:
    post:
      operationId: uploadFigure
      summary: Store a PNG, JPEG, GIF or WebP image of up to 5 MiB and 25 megapixels.
      x-roles: [teacher, editor, admin]
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored figure. Text refers to it as `![description](url)`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Figure' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Figure:
      type: object
      required: [url, width, height]
      properties:
        url: { type: string }
        width: { type: integer }
        height: { type: integer }
