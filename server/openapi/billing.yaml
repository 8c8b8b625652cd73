paths:
  /entitlements/verify:
    post:
      operationId: verifyReceipt
      summary: Verify a store's receipt and grant its course. Sending it again is harmless.
      description: |
        The refusals are `receipt_invalid`, `product_unknown`, `purchase_pending`,
        `purchase_revoked`, `purchase_of_another_account` and `store_not_configured`.
      x-roles: [student, teacher, editor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200':
          description: The user owns the course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerifiedPurchase' }
        default: { $ref: '#/components/responses/Error' }
  /entitlements/restore:
    post:
      operationId: restorePurchases
      summary: Verify every receipt of a store account. A refused one does not stop the others.
      x-roles: [student, teacher, editor, admin]
      x-max-body-bytes: 2097152
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RestoreInput' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RestoreResult' }
        default: { $ref: '#/components/responses/Error' }
  /me/purchases:
    get:
      operationId: listPurchases
      summary: List the user's store purchases, revoked ones too.
      x-roles: [student, teacher, editor, admin]
      responses:
        '200':
          description: The purchases, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PurchaseList' }
        default: { $ref: '#/components/responses/Error' }
  /app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      summary: Receive an App Store Server Notification V2. Its signature authenticates it.
      x-roles: [public]
      x-max-body-bytes: 131072
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204': { description: A REFUND or REVOKE has been applied. Other types are ignored. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StoreName:
      type: string
      enum: [app_store, google_play]
    Receipt:
      type: object
      required: [store, data]
      properties:
        store: { $ref: '#/components/schemas/StoreName' }
        data:
          type: string
          maxLength: 16384
          description: The App Store's signed transaction (a JWS), or Google Play's original JSON.
        signature: { type: string, maxLength: 2048, description: Google Play's Base64 signature. }
    VerifiedPurchase:
      type: object
      required: [courseId]
      properties:
        courseId: { type: string, format: uuid }
    RestoreInput:
      type: object
      required: [receipts]
      properties:
        receipts:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/Receipt' }
    RestoreResult:
      type: object
      required: [courseIds, refusalCodes]
      properties:
        courseIds:
          type: array
          description: The courses that the receipts grant, each once.
          items: { type: string, format: uuid }
        refusalCodes:
          type: array
          description: The error codes of the refused receipts, each once.
          items: { type: string }
    Purchase:
      type: object
      required: [id, store, purchasedAt, isRevoked, courseId, courseTitle, subject]
      properties:
        id: { type: string, format: uuid }
        store: { $ref: '#/components/schemas/StoreName' }
        purchasedAt: { type: string, format: date-time }
        isRevoked: { type: boolean }
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        subject: { $ref: '#/components/schemas/SubjectCode' }
        coverUrl: { type: string }
    PurchaseList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Purchase' }
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, maxLength: 65536 }
