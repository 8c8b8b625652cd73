# Generated from server/openapi/ by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Ashore API
  version: 0.2.0
  description: >
    Every operation declares these extensions, which the server enforces before
    it reads the body:


    - `x-roles` (required): the roles that may call it, or `[public]` for no
    token.

    - `x-max-body-bytes`: the request body limit. The default is 1 MiB.

    - `x-timeout-seconds`: the time to read, handle and answer. The default is
    30.


    Every response has an `X-Server-Time` header in epoch milliseconds.
security:
  - bearerAuth: []
paths:
  /auth/session:
    post:
      operationId: createAuthSession
      summary: Exchange the one-time code from the hosted sign-in page for a token.
      description: >
        `GET /auth/sign-in?redirectUri&codeChallenge&state[&language]` redirects
        to

        `redirectUri?code&state`. The code works once, for five minutes.
        `codeChallenge` is the

        unpadded base64url SHA-256 of `codeVerifier` (PKCE S256). A refusal is
        `invalid_code`.
      x-roles:
        - public
      x-max-body-bytes: 4096
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - codeVerifier
              properties:
                code:
                  type: string
                  minLength: 1
                  maxLength: 128
                codeVerifier:
                  type: string
                  minLength: 43
                  maxLength: 128
      responses:
        "200":
          description: The bearer token and its user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAuthSession
      summary: Sign out, which revokes the token of this request.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "204":
          description: The token is revoked.
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCurrentUser
      summary: Change the display name, the language or both.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  minLength: 1
                  maxLength: 50
                language:
                  $ref: "#/components/schemas/Language"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteCurrentUser
      summary: Erase the account and all its data. Its tokens then get
        `account_deleted`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "204":
          description: The account is erased.
        default:
          $ref: "#/components/responses/Error"
  /staff/audit-log:
    get:
      operationId: listAuditEntries
      summary: List staff changes, newest first.
      x-roles:
        - admin
      parameters:
        - name: actorId
          in: query
          schema:
            type: string
            format: uuid
        - name: action
          in: query
          description: An action such as `question.publish`, or its prefix, such as
            `question.`.
          schema:
            type: string
            maxLength: 100
        - name: targetId
          in: query
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /subjects:
    get:
      operationId: listSubjects
      summary: List the subjects with their syllabus, and the usual combinations of
        papers.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: Every subject.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SubjectList"
        default:
          $ref: "#/components/responses/Error"
  /questions:
    get:
      operationId: syncQuestions
      summary: Get the next page of changes to a subject's practice bank.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
        - name: cursor
          in: query
          description: The `cursor` of the previous page. Omit it to start from the
            beginning.
          allowEmptyValue: true
          schema:
            type: string
            maxLength: 18
      responses:
        "200":
          description: Up to 500 changes, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionPage"
        default:
          $ref: "#/components/responses/Error"
  /entitlements/verify:
    post:
      operationId: verifyReceipt
      summary: Verify a store's receipt and grant its course. Sending it again is
        harmless.
      description: >
        The refusals are `receipt_invalid`, `product_unknown`,
        `purchase_pending`,

        `purchase_revoked`, `purchase_of_another_account` and
        `store_not_configured`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Receipt"
      responses:
        "200":
          description: The user owns the course.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VerifiedPurchase"
        default:
          $ref: "#/components/responses/Error"
  /entitlements/restore:
    post:
      operationId: restorePurchases
      summary: Verify every receipt of a store account. A refused one does not stop
        the others.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      x-max-body-bytes: 2097152
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RestoreInput"
      responses:
        "200":
          description: The outcome.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RestoreResult"
        default:
          $ref: "#/components/responses/Error"
  /me/purchases:
    get:
      operationId: listPurchases
      summary: List the user's store purchases, revoked ones too.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The purchases, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PurchaseList"
        default:
          $ref: "#/components/responses/Error"
  /app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      summary: Receive an App Store Server Notification V2. Its signature
        authenticates it.
      x-roles:
        - public
      x-max-body-bytes: 131072
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AppStoreNotification"
      responses:
        "204":
          description: A REFUND or REVOKE has been applied. Other types are ignored.
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/messages:
    get:
      operationId: listChatMessages
      summary: List a session's chat, for the owners and teachers of its course.
      description: >
        Without `after`, the latest messages before `before`, oldest first,
        deleted ones left out.

        With `after`, the messages that were sent or changed since, in the order
        of

        `changeSequence`, deleted ones included. docs/chat.md describes the
        Socket.IO events.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
        - name: filter
          in: query
          schema:
            $ref: "#/components/schemas/ChatFilter"
        - name: before
          in: query
          description: A `sequence`.
          schema:
            type: integer
            format: int64
            minimum: 1
        - name: after
          in: query
          description: A `changeSequence`. It cannot be combined with `before` or `filter`.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: limit
          in: query
          description: The default is 100.
          schema:
            type: integer
            minimum: 1
            maximum: 500
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatMessagePage"
        default:
          $ref: "#/components/responses/Error"
  /staff/messages/{messageId}/reply:
    put:
      operationId: saveChatReply
      summary: Answer a question in writing, or replace its reply. This marks it
        answered.
      x-roles:
        - teacher
        - admin
      parameters:
        - name: messageId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - text
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 2000
      responses:
        "200":
          description: The question with its reply.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatMessage"
        default:
          $ref: "#/components/responses/Error"
  /courses:
    get:
      operationId: listCourses
      summary: List the published courses, and unpublished ones that the user owns or
        teaches.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The courses in order of creation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseList"
        default:
          $ref: "#/components/responses/Error"
  /courses/{courseId}:
    get:
      operationId: getCourse
      summary: Get a course with its syllabus and the titles of its materials.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      responses:
        "200":
          description: The course.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseDetail"
        default:
          $ref: "#/components/responses/Error"
  /courses/{courseId}/join:
    post:
      operationId: joinCourse
      summary: Join a free course. A paid one is refused with `course_not_free`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      responses:
        "204":
          description: The user owns the course.
        default:
          $ref: "#/components/responses/Error"
  /me/sessions:
    get:
      operationId: listOwnedSessions
      summary: List the sessions of the courses that the user owns or teaches,
        cancelled ones too.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The sessions in start order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseSessionList"
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}:
    get:
      operationId: getCourseSession
      summary: Get a session of a course that the user can see.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseSession"
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/position:
    put:
      operationId: savePlaybackPosition
      summary: Store the resume position. The latest `at` wins.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlaybackPosition"
      responses:
        "204":
          description: This position or a later one is stored.
        default:
          $ref: "#/components/responses/Error"
  /materials/{materialId}/link:
    post:
      operationId: createMaterialLink
      summary: Sign a link to a material. A non-owner is refused with
        `course_not_owned`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MaterialId"
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaLink"
        default:
          $ref: "#/components/responses/Error"
  /mock-papers:
    get:
      operationId: listMockPapers
      summary: List the published papers in order of creation.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The papers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockPaperList"
        default:
          $ref: "#/components/responses/Error"
  /mock-papers/{paperId}/results:
    post:
      operationId: startMockExam
      summary: Start the clock, or return the user's open result for the paper.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      responses:
        "200":
          description: The result, with its questions and their answer keys.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockResult"
        default:
          $ref: "#/components/responses/Error"
  /mock-results:
    get:
      operationId: listMockResults
      summary: List the user's results, oldest first.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The results.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockResultList"
        default:
          $ref: "#/components/responses/Error"
  /mock-results/{resultId}:
    get:
      operationId: getMockResult
      summary: Get one of the user's results.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockResultId"
      responses:
        "200":
          description: The result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockResult"
        default:
          $ref: "#/components/responses/Error"
  /mock-results/{resultId}/answers:
    post:
      operationId: saveMockAnswers
      summary: Merge answers by the latest `answeredAt` up to the deadline.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      x-max-body-bytes: 4194304
      parameters:
        - $ref: "#/components/parameters/MockResultId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MockAnswerBatch"
      responses:
        "204":
          description: The answers are merged.
        default:
          $ref: "#/components/responses/Error"
  /mock-results/{resultId}/submission:
    put:
      operationId: submitMockExam
      summary: Merge the final answers and score the result. Repeating it changes
        nothing.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      x-max-body-bytes: 4194304
      parameters:
        - $ref: "#/components/parameters/MockResultId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MockSubmission"
      responses:
        "204":
          description: The result is submitted.
        default:
          $ref: "#/components/responses/Error"
  /mock-results/{resultId}/self-marks:
    post:
      operationId: saveMockSelfMark
      summary: Mark a written question of a finished result. The latest `markedAt` wins.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockResultId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MockSelfMark"
      responses:
        "204":
          description: The mark is merged.
        default:
          $ref: "#/components/responses/Error"
  /homework:
    get:
      operationId: listHomework
      summary: List the homework of the courses that the user owns, by due date.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkList"
        default:
          $ref: "#/components/responses/Error"
  /homework/{homeworkId}:
    get:
      operationId: getHomework
      summary: Get the questions and the user’s answers. Answer keys are withheld
        until submission.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
      responses:
        "200":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkDetail"
        default:
          $ref: "#/components/responses/Error"
  /homework/{homeworkId}/answers/{questionId}:
    put:
      operationId: saveHomeworkAnswer
      summary: Save a draft answer. The latest `at` wins, and a save after submission
        changes nothing.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - $ref: "#/components/parameters/HomeworkQuestionId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HomeworkDraftAnswer"
      responses:
        "204":
          description: The request was handled.
        default:
          $ref: "#/components/responses/Error"
  /homework/{homeworkId}/answers/{questionId}/photos:
    post:
      operationId: uploadHomeworkPhoto
      summary: Add a JPEG or PNG photo of up to 15 MiB to a written answer, which
        takes at most four.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      x-max-body-bytes: 15750000
      x-timeout-seconds: 180
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - $ref: "#/components/parameters/HomeworkQuestionId"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The homework with the photo.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkDetail"
        default:
          $ref: "#/components/responses/Error"
  /homework/{homeworkId}/photos/{photoId}:
    delete:
      operationId: deleteHomeworkPhoto
      summary: Delete a photo from a draft.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - $ref: "#/components/parameters/HomeworkPhotoId"
      responses:
        "200":
          description: The homework without the photo.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkDetail"
        default:
          $ref: "#/components/responses/Error"
  /homework/{homeworkId}/submission:
    post:
      operationId: submitHomework
      summary: Grade and lock the draft, with `answers` laid over it. Repeating it
        returns the first result.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      x-max-body-bytes: 2097152
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HomeworkSubmissionInput"
      responses:
        "200":
          description: The result, with answer keys.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkDetail"
        default:
          $ref: "#/components/responses/Error"
  /sessions/{sessionId}/playback-link:
    post:
      operationId: createPlaybackLink
      summary: Sign a link to the live stream or the replay, whichever the session has
        now.
      description: A user who neither owns nor teaches the course gets 403
        `course_not_owned`. A session that is neither live nor replay_ready gets
        409 `no_video`. Just after the teacher starts, the request waits up to 6
        seconds for the first segments and then gets 503 `stream_not_ready`;
        retry it.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "200":
          description: The link.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlaybackLink"
        default:
          $ref: "#/components/responses/Error"
  /staff/sessions/{sessionId}/broadcast:
    get:
      operationId: getBroadcastStatus
      summary: Get the state of a session's video pipeline.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "200":
          description: The status.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BroadcastStatus"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: startBroadcast
      summary: Make a scheduled session live. Repeating it does nothing.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "204":
          description: The session is live.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: stopBroadcast
      summary: End a live session and build its replay in the background. Repeating it
        does nothing.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "204":
          description: The session has ended.
        default:
          $ref: "#/components/responses/Error"
  /staff/sessions/{sessionId}/recordings/{recordingId}/chunks/{chunkIndex}:
    put:
      operationId: storeRecordingChunk
      summary: Append a chunk to a recording, which is one WebM stream with video and
        audio.
      description: Chunk 0 creates the recording and closes the session's earlier
        ones. A repeated chunk is acknowledged and not stored again. Refusals
        are `chunk_out_of_order`, `recording_superseded`, `session_not_live`,
        `invalid_recording` and, until space is freed, 503 `media_disk_full`.
      x-roles:
        - teacher
        - admin
      x-max-body-bytes: 16777216
      x-timeout-seconds: 60
      parameters:
        - $ref: "#/components/parameters/SessionId"
        - name: recordingId
          in: path
          required: true
          description: Made by the client.
          schema:
            type: string
            format: uuid
        - name: chunkIndex
          in: path
          required: true
          schema:
            type: integer
            minimum: 0
            maximum: 1000000
        - name: elapsedMs
          in: query
          description: The time from the recording's first frame to this request. Read for
            chunk 0.
          schema:
            type: integer
            minimum: 0
            maximum: 86400000
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "200":
          description: The chunk is on disk.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChunkReceipt"
        default:
          $ref: "#/components/responses/Error"
  /staff/sessions/{sessionId}/replay:
    put:
      operationId: uploadReplay
      summary: Store or replace the replay with H.264 video of up to 8 GiB (MP4, MOV,
        MKV or FLV).
      description: Refusals are `video_not_playable`, `video_codec_unsupported` and
        `replay_not_allowed`.
      x-roles:
        - teacher
        - admin
      x-max-body-bytes: 8590000000
      x-timeout-seconds: 14400
      parameters:
        - $ref: "#/components/parameters/SessionId"
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "204":
          description: The session is replay_ready.
        default:
          $ref: "#/components/responses/Error"
  /figures/{name}:
    get:
      operationId: getFigure
      summary: Get a question's figure. The name is the SHA-256 of the file, so it
        never changes.
      x-roles:
        - public
      parameters:
        - name: name
          in: path
          required: true
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /staff/figures:
    post:
      operationId: uploadFigure
      summary: Store a PNG, JPEG, GIF or WebP image of up to 5 MiB and 25 megapixels.
      x-roles:
        - teacher
        - editor
        - admin
      x-max-body-bytes: 5300000
      x-timeout-seconds: 120
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The stored figure. Text refers to it as `![description](url)`.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Figure"
        default:
          $ref: "#/components/responses/Error"
  /me/notes:
    get:
      operationId: listQuestionNotes
      summary: List the questions that the user has a note on or has made a favourite,
        latest change first.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The notes, without their questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionNoteList"
        default:
          $ref: "#/components/responses/Error"
  /me/notes/{questionId}:
    patch:
      operationId: saveQuestionNote
      summary: Set a note's text, its favourite flag or both. For each, the latest
        `at` wins.
      description: With `baseText`, text that differs from it is kept above the new
        text, whatever `at` is. A merged note of over 10,000 characters gets 409
        `note_too_long`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: questionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - at
              properties:
                text:
                  type: string
                  maxLength: 2000
                  description: Empty text removes the note.
                baseText:
                  type: string
                  maxLength: 10000
                  description: The text that `text` was edited from.
                isFavourite:
                  type: boolean
                at:
                  type: string
                  format: date-time
                  maxLength: 40
      responses:
        "204":
          description: The change is stored, or a later one was already.
        default:
          $ref: "#/components/responses/Error"
  /me/profile:
    get:
      operationId: getProfile
      summary: Get the student's profile. Before onboarding the error is
        `profile_not_found`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: saveProfile
      summary: Create or replace the profile. The plan changes only on `POST /plans`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Profile"
      responses:
        "200":
          description: The stored profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/Error"
  /plans:
    post:
      operationId: createPlan
      summary: Generate the plan from the profile, keeping past days and every tick.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "201":
          description: The new current plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
        default:
          $ref: "#/components/responses/Error"
  /plans/current:
    get:
      operationId: getCurrentPlan
      summary: Get the plan. Until one is generated the error is `plan_not_found`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: The current plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
        default:
          $ref: "#/components/responses/Error"
  /plans/current/weak-chapters:
    put:
      operationId: setWeakChapters
      summary: Give every other remaining Strengthening day to these chapters. The
        phases keep their dates.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - chapterIds
              properties:
                chapterIds:
                  type: array
                  maxItems: 500
                  items:
                    type: string
                    format: uuid
      responses:
        "200":
          description: The updated plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
        default:
          $ref: "#/components/responses/Error"
  /plan-tasks/{id}:
    put:
      operationId: setPlanTaskDone
      summary: Tick or untick a task. The latest `at` wins, and the task need not be
        in the plan.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - done
                - at
              properties:
                done:
                  type: boolean
                at:
                  type: string
                  format: date-time
                  maxLength: 40
      responses:
        "204":
          description: The tick is stored, or a later one already was.
        default:
          $ref: "#/components/responses/Error"
  /attempts:
    post:
      operationId: submitAttempts
      summary: Grade and store attempts. Sending an id again returns its stored result.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      x-max-body-bytes: 8388608
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - attempts
              properties:
                attempts:
                  type: array
                  maxItems: 100
                  items:
                    $ref: "#/components/schemas/AttemptInput"
      responses:
        "200":
          description: One result for each attempt, in the same order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AttemptResultList"
        default:
          $ref: "#/components/responses/Error"
  /wrong-items:
    get:
      operationId: listWrongItems
      summary: List the wrong-answer notebook, latest mistake first.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: Every item, with the latest version of its question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WrongItemList"
        default:
          $ref: "#/components/responses/Error"
  /wrong-items/{questionId}:
    delete:
      operationId: deleteWrongItem
      summary: Delete an item as of `at`. Its attempts are kept.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/WrongItemQuestionId"
        - name: at
          in: query
          description: The time of the deletion. The default is the server's time.
          schema:
            type: string
            format: date-time
            maxLength: 40
        - name: id
          in: query
          description: The event's id. The default derives from `questionId` and `at`.
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The deletion is stored, even if the item does not exist yet.
        default:
          $ref: "#/components/responses/Error"
  /wrong-items/{questionId}/mastered:
    put:
      operationId: markWrongItem
      summary: Mark an item as mastered or not, as of `at`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/WrongItemQuestionId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - mastered
                - at
              properties:
                id:
                  type: string
                  format: uuid
                mastered:
                  type: boolean
                at:
                  type: string
                  format: date-time
                  maxLength: 40
      responses:
        "204":
          description: The mark is stored, even if the item does not exist yet.
        default:
          $ref: "#/components/responses/Error"
  /me/progress:
    get:
      operationId: getProgress
      summary: Get the user's totals and days of study.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: timeZone
          in: query
          description: The IANA zone that dates are in. The default is Asia/Shanghai.
          schema:
            type: string
            maxLength: 64
      responses:
        "200":
          description: The progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Progress"
        default:
          $ref: "#/components/responses/Error"
  /question-results:
    get:
      operationId: listQuestionResults
      summary: List the user's latest attempt at each question of a subject.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
      responses:
        "200":
          description: One result for each attempted question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionResultList"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/regrade:
    post:
      operationId: regradeQuestion
      summary: Grade past attempts against the latest answer key and correct the
        notebooks.
      description: Versions whose type, blank count or option order differs keep their
        own key. A teacher can regrade only the questions of their own courses.
      x-roles:
        - teacher
        - editor
        - admin
      x-timeout-seconds: 300
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: What the regrade changed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RegradeResult"
        default:
          $ref: "#/components/responses/Error"
  /questions/{questionId}/statistics:
    get:
      operationId: getQuestionStatistics
      summary: Get how students did on their first answer to a practice question.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: questionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: "`statistics` is absent below 20 students, and outside the practice
            bank."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionStatisticsResult"
        default:
          $ref: "#/components/responses/Error"
  /question-reports:
    post:
      operationId: createQuestionReport
      summary: Report a problem with a question. Sending an id again changes nothing.
      description: A user with 50 unresolved reports gets 409 `too_many_reports`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - id
                - questionId
                - questionVersion
                - reason
                - comment
              properties:
                id:
                  type: string
                  format: uuid
                questionId:
                  type: string
                  format: uuid
                questionVersion:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
                reason:
                  $ref: "#/components/schemas/ReportReason"
                comment:
                  type: string
                  maxLength: 500
      responses:
        "204":
          description: The report is in the editors' queue.
        default:
          $ref: "#/components/responses/Error"
  /staff/question-reports:
    get:
      operationId: listQuestionReports
      summary: List open reports, oldest first, or resolved ones, latest first.
      x-roles:
        - editor
        - admin
      parameters:
        - name: isResolved
          in: query
          schema:
            type: boolean
        - name: subject
          in: query
          schema:
            $ref: "#/components/schemas/SubjectCode"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of reports.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionReportPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/question-reports/{id}/resolved:
    put:
      operationId: setQuestionReportResolved
      summary: Resolve or reopen a report.
      x-roles:
        - editor
        - admin
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - isResolved
              properties:
                isResolved:
                  type: boolean
      responses:
        "204":
          description: The report has that state.
        default:
          $ref: "#/components/responses/Error"
  /staff/suspect-keys:
    get:
      operationId: listSuspectKeys
      summary: List published questions where more students chose one wrong answer
        than the key, widest gap first.
      x-roles:
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          schema:
            $ref: "#/components/schemas/SubjectCode"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SuspectKeyPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/suspect-keys/{questionId}/confirm:
    post:
      operationId: confirmAnswerKey
      summary: Take a question off the list until its next version.
      x-roles:
        - editor
        - admin
      parameters:
        - name: questionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - version
              properties:
                version:
                  type: integer
                  minimum: 1
                  maximum: 2147483647
      responses:
        "204":
          description: The key of that version is confirmed.
        default:
          $ref: "#/components/responses/Error"
  /reminders:
    get:
      operationId: listReminders
      summary: List the user's reminders, course switches and mail preference.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      responses:
        "200":
          description: Everything that decides when the user is reminded.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderList"
        default:
          $ref: "#/components/responses/Error"
  /reminders/{id}:
    put:
      operationId: saveReminder
      summary: Create or replace a reminder. The latest `at` wins.
      description: A live or homework reminder's `id` is its `refId`. The client makes
        a custom one's.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReminderInput"
      responses:
        "204":
          description: The reminder is stored, or a later write already was.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteReminder
      summary: Delete a custom reminder for good, or another one unless it was saved
        after `at`.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: at
          in: query
          required: true
          schema:
            type: string
            format: date-time
            maxLength: 40
      responses:
        "204":
          description: The deletion is stored.
        default:
          $ref: "#/components/responses/Error"
  /courses/{courseId}/reminder:
    put:
      operationId: setCourseReminder
      summary: Switch the reminders of all of a course's sessions, those added later
        included.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReminderSwitch"
      responses:
        "204":
          description: The switch is stored, or a later one already was.
        default:
          $ref: "#/components/responses/Error"
  /me/reminder-mail:
    put:
      operationId: setReminderMail
      summary: Opt in to or out of reminders by mail.
      x-roles:
        - student
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReminderSwitch"
      responses:
        "204":
          description: The preference is stored, or a later one already was.
        default:
          $ref: "#/components/responses/Error"
  /staff/courses:
    get:
      operationId: listStaffCourses
      summary: List every course for an admin, and their own for a teacher.
      x-roles:
        - teacher
        - admin
      responses:
        "200":
          description: The courses in order of creation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createCourse
      summary: Create an unpublished course.
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CourseInput"
      responses:
        "201":
          description: The course.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseDetail"
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}:
    get:
      operationId: getStaffCourse
      summary: Get a course that the user teaches.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      responses:
        "200":
          description: The course.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseDetail"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateCourse
      summary: Replace a course's details and teachers.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CourseInput"
      responses:
        "200":
          description: The course.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseDetail"
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/publication:
    put:
      operationId: publishCourse
      summary: Show a course to every student.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      responses:
        "204":
          description: The course is published.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unpublishCourse
      summary: Hide a course. Its owners keep access.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      responses:
        "204":
          description: The course is unpublished.
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/sessions:
    post:
      operationId: createSessionSeries
      summary: Create one session per title, a week apart at the same local time.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionSeriesInput"
      responses:
        "201":
          description: The new sessions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseSessionList"
        default:
          $ref: "#/components/responses/Error"
  /staff/sessions/{sessionId}:
    put:
      operationId: updateCourseSession
      summary: Rename or reschedule a session. Only a scheduled session can move.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SessionInput"
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseSession"
        default:
          $ref: "#/components/responses/Error"
  /staff/sessions/{sessionId}/cancellation:
    put:
      operationId: cancelCourseSession
      summary: Cancel a scheduled session.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/SessionId"
      responses:
        "204":
          description: The session is cancelled.
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/materials:
    post:
      operationId: uploadMaterial
      summary: Attach a file of up to 100 MiB to a course or to one of its sessions.
      description: >
        The title is the file name without its extension. Content that is not
        PDF, PNG, JPEG, MP3,

        DOCX, PPTX, XLSX or ZIP is refused with `material_unsupported`.
      x-roles:
        - teacher
        - admin
      x-max-body-bytes: 104900000
      x-timeout-seconds: 900
      parameters:
        - $ref: "#/components/parameters/CourseId"
        - name: sessionId
          in: query
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The material.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Material"
        default:
          $ref: "#/components/responses/Error"
  /staff/materials/{materialId}:
    delete:
      operationId: deleteMaterial
      summary: Delete a material and its file.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/MaterialId"
      responses:
        "204":
          description: The material is deleted.
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/roster:
    get:
      operationId: listRoster
      summary: List a course's owners, newest first.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
        - name: search
          in: query
          description: Part of a display name or an email, in any case.
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of owners.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: grantCourse
      summary: Give a course to the account with this email.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GrantInput"
      responses:
        "204":
          description: The account owns the course.
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/roster/{userId}:
    delete:
      operationId: revokeCourse
      summary: End an owner's access.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
        - $ref: "#/components/parameters/ManagedUserId"
      responses:
        "204":
          description: The account does not own the course.
        default:
          $ref: "#/components/responses/Error"
  /staff/mock-blueprints:
    get:
      operationId: listMockBlueprints
      summary: List the structures of the real papers.
      x-roles:
        - editor
        - admin
      responses:
        "200":
          description: The blueprints.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockBlueprintList"
        default:
          $ref: "#/components/responses/Error"
  /staff/mock-paper-questions:
    get:
      operationId: listMockPaperQuestions
      summary: List the questions of a subject’s published papers, whose keys any
        student can get.
      x-roles:
        - teacher
        - admin
      parameters:
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
      responses:
        "200":
          description: The questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockPaperQuestionIds"
        default:
          $ref: "#/components/responses/Error"
  /staff/mock-papers:
    get:
      operationId: listStaffMockPapers
      summary: List the papers, newest first.
      x-roles:
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          schema:
            $ref: "#/components/schemas/SubjectCode"
        - name: published
          in: query
          schema:
            type: boolean
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffMockPaperPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createMockPaper
      summary: Create an unpublished paper, which may be incomplete.
      x-roles:
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MockPaperInput"
      responses:
        "201":
          description: The paper.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffMockPaper"
        default:
          $ref: "#/components/responses/Error"
  /staff/mock-papers/{paperId}:
    get:
      operationId: getStaffMockPaper
      summary: Get a paper with its questions and problems.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      responses:
        "200":
          description: The paper.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffMockPaper"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateMockPaper
      summary: Replace a paper. A published paper must have no problems.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MockPaperUpdate"
      responses:
        "200":
          description: The paper.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffMockPaper"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteMockPaper
      summary: Delete a paper that nobody has started.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      responses:
        "204":
          description: The paper is deleted.
        default:
          $ref: "#/components/responses/Error"
  /staff/mock-papers/{paperId}/publication:
    put:
      operationId: publishMockPaper
      summary: Show a paper that has no problems to students.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      responses:
        "204":
          description: The paper is published.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unpublishMockPaper
      summary: Hide a paper. Results that have started are unaffected.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      responses:
        "204":
          description: The paper is hidden.
        default:
          $ref: "#/components/responses/Error"
  /staff/mock-papers/{paperId}/scores:
    get:
      operationId: getMockScoreDistribution
      summary: Summarise the objective scores of each student's first result.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/MockPaperId"
      responses:
        "200":
          description: The distribution.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MockScoreDistribution"
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/homework:
    get:
      operationId: listCourseHomework
      summary: List a course’s homework with the class’s progress, latest due date
        first.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      responses:
        "200":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffHomeworkList"
        default:
          $ref: "#/components/responses/Error"
  /staff/homework:
    post:
      operationId: createHomework
      summary: Set homework from the latest versions of questions. A passage group is
        taken whole.
      x-roles:
        - teacher
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HomeworkInput"
      responses:
        "201":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffHomeworkDetail"
        default:
          $ref: "#/components/responses/Error"
  /staff/homework/{homeworkId}:
    get:
      operationId: getStaffHomework
      summary: Get homework with how often each question was missed.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
      responses:
        "200":
          description: The homework.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffHomeworkDetail"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: updateHomework
      summary: Rename homework or move its due date. A move can clear `late` but never
        sets it.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HomeworkChange"
      responses:
        "204":
          description: The homework is saved.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteHomework
      summary: Delete homework that nobody has submitted.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
      responses:
        "204":
          description: The homework is deleted.
        default:
          $ref: "#/components/responses/Error"
  /staff/homework/{homeworkId}/submissions:
    get:
      operationId: listHomeworkSubmissions
      summary: List the course’s owners with their state, unmarked submissions first.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/HomeworkState"
      responses:
        "200":
          description: One page of students.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkStudentPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/homework/{homeworkId}/submissions/{userId}:
    get:
      operationId: getHomeworkSubmission
      summary: Get a student’s submitted answers. A draft is private.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - $ref: "#/components/parameters/HomeworkStudentId"
      responses:
        "200":
          description: The submission.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeworkSubmission"
        default:
          $ref: "#/components/responses/Error"
  /staff/homework/{homeworkId}/submissions/{userId}/marks/{questionId}:
    put:
      operationId: markHomeworkAnswer
      summary: Give a written answer its points and a comment, replacing an earlier
        mark.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - $ref: "#/components/parameters/HomeworkStudentId"
        - $ref: "#/components/parameters/HomeworkQuestionId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/HomeworkMark"
      responses:
        "204":
          description: The mark is saved.
        default:
          $ref: "#/components/responses/Error"
  /staff/homework/{homeworkId}/export:
    get:
      operationId: exportHomeworkScores
      summary: Get every owner’s scores as a workbook, in the user’s language.
      x-roles:
        - teacher
        - admin
      x-timeout-seconds: 120
      parameters:
        - $ref: "#/components/parameters/HomeworkId"
        - name: timeZone
          in: query
          required: true
          description: The IANA time zone of the submission times.
          schema:
            type: string
            minLength: 1
            maxLength: 64
      responses:
        "200":
          $ref: "#/components/responses/Workbook"
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/questions:
    get:
      operationId: listCourseQuestions
      summary: List the questions that belong to a course, newest first.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseQuestionPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createCourseQuestion
      summary: Publish a question for one course’s homework, outside the practice bank.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionContent"
      responses:
        "201":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/courses/{courseId}/questions/{questionId}:
    put:
      operationId: updateCourseQuestion
      summary: Publish the next version. Homework that is already set keeps its own.
      x-roles:
        - teacher
        - admin
      parameters:
        - $ref: "#/components/parameters/CourseId"
        - $ref: "#/components/parameters/HomeworkQuestionId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QuestionContent"
      responses:
        "200":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CourseQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/withheld-questions:
    get:
      operationId: listWithheldQuestions
      summary: List the bank’s questions in homework that is not yet due, or that an
        owner has not submitted.
      x-roles:
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
      responses:
        "200":
          description: Each question once, with its homework that is due last.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WithheldQuestionList"
        default:
          $ref: "#/components/responses/Error"
  /staff/imports:
    post:
      operationId: uploadImportFile
      summary: Keep an XLSX, CSV, TSV or numbered text file for 24 hours, for its
        sender only.
      x-roles:
        - teacher
        - editor
        - admin
      x-max-body-bytes: 104857600
      x-timeout-seconds: 900
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "201":
          description: The file is stored and has not been read yet.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportUpload"
        default:
          $ref: "#/components/responses/Error"
  /staff/imports/{id}/preview:
    get:
      operationId: previewImport
      summary: Report what confirming would do with each row. No question changes.
      x-roles:
        - teacher
        - editor
        - admin
      x-timeout-seconds: 180
      parameters:
        - $ref: "#/components/parameters/ImportId"
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
        - name: courseId
          in: query
          description: Import as the questions of this course. A teacher must give it.
          schema:
            type: string
            format: uuid
        - name: encoding
          in: query
          schema:
            $ref: "#/components/schemas/ImportEncoding"
        - name: status
          in: query
          description: List only the rows with this status.
          schema:
            $ref: "#/components/schemas/ImportRowStatus"
        - name: hasWarnings
          in: query
          description: List only the rows with, or without, warnings.
          schema:
            type: boolean
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: The counts for the whole file and one page of its rows.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportReport"
        "422":
          $ref: "#/components/responses/ImportRefused"
        default:
          $ref: "#/components/responses/Error"
  /staff/imports/{id}/confirm:
    post:
      operationId: confirmImport
      summary: Publish the file's valid rows. Confirming again changes nothing.
      x-roles:
        - teacher
        - editor
        - admin
      x-timeout-seconds: 300
      parameters:
        - $ref: "#/components/parameters/ImportId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - subject
              properties:
                subject:
                  $ref: "#/components/schemas/SubjectCode"
                courseId:
                  type: string
                  format: uuid
                encoding:
                  $ref: "#/components/schemas/ImportEncoding"
                fileName:
                  type: string
                  maxLength: 255
                  description: For the audit log.
                  x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: The counts for the whole file and the first page of its rejected
            rows.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportReport"
        "422":
          $ref: "#/components/responses/ImportRefused"
        default:
          $ref: "#/components/responses/Error"
  /staff/import-template:
    get:
      operationId: downloadImportTemplate
      summary: Get an empty workbook with instructions and a subject's chapters, in
        the user's language.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
      responses:
        "200":
          $ref: "#/components/responses/Workbook"
        default:
          $ref: "#/components/responses/Error"
  /staff/question-export:
    get:
      operationId: exportQuestions
      summary: Get up to 100,000 questions that match the list's filter, as a workbook
        that imports back unchanged.
      x-roles:
        - editor
        - admin
      x-timeout-seconds: 300
      parameters:
        - $ref: "#/components/parameters/QuestionFilterSubject"
        - $ref: "#/components/parameters/QuestionFilterChapterId"
        - $ref: "#/components/parameters/QuestionFilterType"
        - $ref: "#/components/parameters/QuestionFilterState"
        - $ref: "#/components/parameters/QuestionFilterExamYear"
        - $ref: "#/components/parameters/QuestionFilterSyllabusYear"
        - $ref: "#/components/parameters/QuestionFilterPassageId"
        - $ref: "#/components/parameters/QuestionFilterHasDraft"
        - $ref: "#/components/parameters/QuestionFilterHasExplanation"
        - $ref: "#/components/parameters/QuestionFilterInPracticeBank"
        - $ref: "#/components/parameters/QuestionFilterSearch"
      responses:
        "200":
          $ref: "#/components/responses/Workbook"
        default:
          $ref: "#/components/responses/Error"
  /staff/activity:
    get:
      operationId: getStudentActivity
      summary: Count students and their attempts over the last days, today included.
      description: Days are in Beijing time. A student is active on a day with at
        least one attempt.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - name: dayCount
          in: query
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 90
      responses:
        "200":
          description: The figures.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StudentActivity"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions:
    get:
      operationId: listStaffQuestions
      summary: Search and filter questions, last changed first.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionFilterSubject"
        - $ref: "#/components/parameters/QuestionFilterChapterId"
        - $ref: "#/components/parameters/QuestionFilterType"
        - $ref: "#/components/parameters/QuestionFilterState"
        - $ref: "#/components/parameters/QuestionFilterExamYear"
        - $ref: "#/components/parameters/QuestionFilterSyllabusYear"
        - $ref: "#/components/parameters/QuestionFilterPassageId"
        - $ref: "#/components/parameters/QuestionFilterHasDraft"
        - $ref: "#/components/parameters/QuestionFilterHasExplanation"
        - $ref: "#/components/parameters/QuestionFilterInPracticeBank"
        - $ref: "#/components/parameters/QuestionFilterSearch"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestionPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createQuestion
      summary: Create a draft, which may be incomplete.
      x-roles:
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - subject
                - content
              properties:
                subject:
                  $ref: "#/components/schemas/SubjectCode"
                content:
                  $ref: "#/components/schemas/QuestionContent"
                inPracticeBank:
                  type: boolean
                  description: The default is true.
      responses:
        "201":
          description: The draft.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}:
    get:
      operationId: getStaffQuestion
      summary: Get a question with its draft.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      responses:
        "200":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/draft:
    put:
      operationId: saveQuestionDraft
      summary: Save the draft. Students keep the published version.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - revision
                - content
              properties:
                revision:
                  $ref: "#/components/schemas/QuestionRevision"
                content:
                  $ref: "#/components/schemas/QuestionContent"
      responses:
        "200":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: discardQuestionDraft
      summary: Discard the draft, which deletes a question that was never published.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
        - name: revision
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/QuestionRevision"
      responses:
        "204":
          description: The draft is discarded.
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/explanation:
    put:
      operationId: saveQuestionExplanation
      summary: Write the explanation into the draft, for an editor to publish.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - revision
                - explanation
              properties:
                revision:
                  $ref: "#/components/schemas/QuestionRevision"
                explanation:
                  type: string
                  maxLength: 20000
      responses:
        "200":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/publish:
    post:
      operationId: publishQuestion
      summary: Publish the draft as the next version, and reinstate a retired question.
      description: A draft with problems gets 400 `invalid_question`.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - revision
              properties:
                revision:
                  $ref: "#/components/schemas/QuestionRevision"
      responses:
        "200":
          description: The question. `canRegrade` reports a corrected answer key.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/retire:
    post:
      operationId: retireQuestion
      summary: Retire a question. It leaves the bank and stays in notebooks.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      responses:
        "200":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/practice-bank:
    put:
      operationId: setQuestionInPracticeBank
      summary: Put a question and its passage group in the practice bank, or keep them
        out.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - inPracticeBank
              properties:
                inPracticeBank:
                  type: boolean
      responses:
        "200":
          description: The question.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffQuestion"
        default:
          $ref: "#/components/responses/Error"
  /staff/questions/{id}/versions:
    get:
      operationId: listQuestionVersions
      summary: List the published versions, newest first.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      responses:
        "200":
          description: Every version.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QuestionVersionList"
        default:
          $ref: "#/components/responses/Error"
  /staff/bulk-question-changes:
    post:
      operationId: changeQuestions
      summary: Move, publish or retire several questions. One that fails does not stop
        the rest.
      description: A move or a change of practice bank includes the rest of each
        passage group.
      x-roles:
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - action
                - ids
              properties:
                action:
                  $ref: "#/components/schemas/BulkQuestionAction"
                ids:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items:
                    type: string
                    format: uuid
                chapterId:
                  type: string
                  format: uuid
                  description: The destination of a move.
                  x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: What changed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkQuestionResult"
        default:
          $ref: "#/components/responses/Error"
  /staff/derived-answers:
    post:
      operationId: previewDerivedAnswers
      summary: Get the forms that would be accepted for the keys of a fill-in. Nothing
        is stored.
      x-roles:
        - teacher
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - answer
              properties:
                answer:
                  type: array
                  maxItems: 20
                  items:
                    type: string
                    maxLength: 1000
      responses:
        "200":
          description: The derived forms of each key.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DerivedAnswers"
        default:
          $ref: "#/components/responses/Error"
  /staff/passages:
    get:
      operationId: listPassages
      summary: List a subject's passages, last changed first.
      description: A question joins a group by having the same `passage` text.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SubjectCode"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of passages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffPassagePage"
        default:
          $ref: "#/components/responses/Error"
  /staff/passages/{id}:
    put:
      operationId: updatePassage
      summary: Replace the passage in every question of its group. Published ones get
        a new version.
      description: The id derives from the text, so a stale edit gets 409 `stale_revision`.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/QuestionOrPassageId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - text
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 20000
      responses:
        "200":
          description: The passage under its new id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffPassage"
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects:
    post:
      operationId: createSubject
      summary: Add a subject.
      description: A code in use gets 409 `subject_exists`.
      x-roles:
        - editor
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - syllabusYear
                - settings
              properties:
                code:
                  $ref: "#/components/schemas/SubjectCode"
                syllabusYear:
                  $ref: "#/components/schemas/SyllabusYear"
                settings:
                  $ref: "#/components/schemas/SubjectSettings"
      responses:
        "201":
          description: The subject.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subject"
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects/{code}:
    put:
      operationId: updateSubject
      summary: Replace a subject's names, marks and variants.
      description: Removing a variant that a chapter or preset names gets 409
        `variant_in_use`.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SubjectSettings"
      responses:
        "200":
          description: The subject.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subject"
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects/{code}/presets:
    put:
      operationId: replacePresets
      summary: Replace the usual papers of a specialised subject, one preset for each
        track.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - items
              properties:
                items:
                  type: array
                  maxItems: 2
                  items:
                    $ref: "#/components/schemas/PresetSettings"
      responses:
        "204":
          description: The presets are replaced.
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects/{code}/syllabus-years:
    post:
      operationId: startSyllabusYear
      summary: Start a later syllabus year, and retire the questions of outdated
        chapters.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - syllabusYear
                - retiredChapterIds
              properties:
                syllabusYear:
                  $ref: "#/components/schemas/SyllabusYear"
                retiredChapterIds:
                  type: array
                  description: A parent includes its children. The chapters themselves stay.
                  maxItems: 200
                  items:
                    type: string
                    format: uuid
      responses:
        "200":
          description: What the new year changed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SyllabusYearResult"
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects/{code}/chapters:
    post:
      operationId: createChapter
      summary: Add a chapter after its siblings.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChapterSettings"
      responses:
        "201":
          description: The chapter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Chapter"
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects/{code}/chapter-order:
    put:
      operationId: reorderChapters
      summary: Reorder the top-level chapters, or the children of one chapter.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - ids
              properties:
                ids:
                  type: array
                  description: All the siblings, in their new order. The Unsorted chapter stays
                    last.
                  minItems: 1
                  maxItems: 200
                  items:
                    type: string
                    format: uuid
      responses:
        "200":
          description: The subject.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subject"
        default:
          $ref: "#/components/responses/Error"
  /staff/subjects/{code}/chapters/{id}:
    put:
      operationId: updateChapter
      summary: Replace a chapter's parent, names, weight and variants.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
        - $ref: "#/components/parameters/ChapterId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChapterSettings"
      responses:
        "200":
          description: The chapter.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Chapter"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteChapter
      summary: Delete a chapter. One with children or questions gets 409
        `chapter_in_use`.
      x-roles:
        - editor
        - admin
      parameters:
        - $ref: "#/components/parameters/SubjectCodeInPath"
        - $ref: "#/components/parameters/ChapterId"
      responses:
        "204":
          description: The chapter is deleted.
        default:
          $ref: "#/components/responses/Error"
  /staff/chapter-coverage:
    get:
      operationId: listChapterCoverage
      summary: Count the questions and missing explanations of each chapter.
      x-roles:
        - teacher
        - editor
        - admin
      parameters:
        - name: subject
          in: query
          schema:
            $ref: "#/components/schemas/SubjectCode"
      responses:
        "200":
          description: Every chapter, in syllabus order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChapterCoverageList"
        default:
          $ref: "#/components/responses/Error"
  /staff/users:
    get:
      operationId: listUsers
      summary: List accounts, newest first.
      x-roles:
        - admin
      parameters:
        - name: search
          in: query
          description: Part of a display name or an email, in any case.
          schema:
            type: string
            maxLength: 100
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/Role"
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/UserState"
        - $ref: "#/components/parameters/PageNumber"
        - $ref: "#/components/parameters/PageSize"
      responses:
        "200":
          description: One page of accounts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ManagedUserPage"
        default:
          $ref: "#/components/responses/Error"
  /staff/users/{userId}/role:
    put:
      operationId: setUserRole
      summary: Change a role, which revokes the user's tokens.
      description: Demoting the only active admin is refused with `last_admin`.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/ManagedUserId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - role
              properties:
                role:
                  $ref: "#/components/schemas/Role"
      responses:
        "204":
          description: The user has the role.
        default:
          $ref: "#/components/responses/Error"
  /staff/users/{userId}/suspension:
    put:
      operationId: suspendUser
      summary: Revoke the user's tokens and refuse their sign-ins. Their data stays.
      description: Suspending the only active admin is refused with `last_admin`.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/ManagedUserId"
      responses:
        "204":
          description: The user is suspended.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: reinstateUser
      summary: Let a suspended user sign in again.
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/ManagedUserId"
      responses:
        "204":
          description: The user is active.
        default:
          $ref: "#/components/responses/Error"
  /staff/invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that can still be accepted, newest first.
      x-roles:
        - admin
      responses:
        "200":
          description: The invitations.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createInvitation
      summary: Mail a link that creates a staff account. It works once, for seven days.
      description: >
        It replaces an earlier invitation to the same address. An address that
        has an account is

        refused with `email_taken`.
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - role
                - language
              properties:
                email:
                  type: string
                  maxLength: 254
                role:
                  $ref: "#/components/schemas/Role"
                language:
                  $ref: "#/components/schemas/Language"
      responses:
        "201":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
  /staff/invitations/{invitationId}:
    delete:
      operationId: revokeInvitation
      summary: End an invitation's link.
      x-roles:
        - admin
      parameters:
        - name: invitationId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The link no longer works.
        default:
          $ref: "#/components/responses/Error"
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
          schema:
            $ref: "#/components/schemas/Error"
    ImportRefused:
      description: The file as a whole cannot be read. After `encoding_mismatch`,
        repeat the request with the encoding `gb18030`.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ImportProblem"
    Workbook:
      description: An XLSX file.
      headers:
        Content-Disposition:
          required: true
          schema:
            type: string
      content:
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema:
            type: string
            format: binary
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable identifier that clients translate.
        message:
          type: string
        fields:
          type: object
          description: The reason for each invalid field, keyed by its dotted path.
          additionalProperties:
            type: string
    LocalizedName:
      type: object
      required:
        - en
        - zh
      properties:
        en:
          type: string
          maxLength: 200
        zh:
          type: string
          maxLength: 200
    Role:
      type: string
      enum:
        - student
        - teacher
        - editor
        - admin
    Language:
      type: string
      enum:
        - en
        - zh
    User:
      type: object
      required:
        - id
        - authSubject
        - displayName
        - email
        - emailConfirmed
        - role
        - language
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        authSubject:
          type: string
          maxLength: 64
        displayName:
          type: string
          maxLength: 50
        email:
          type: string
          maxLength: 254
        emailConfirmed:
          type: boolean
        role:
          $ref: "#/components/schemas/Role"
        language:
          $ref: "#/components/schemas/Language"
        createdAt:
          type: string
          format: date-time
    AuthSession:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
          maxLength: 1024
        user:
          $ref: "#/components/schemas/User"
    AuditEntry:
      type: object
      required:
        - id
        - at
        - action
        - targetId
        - details
      properties:
        id:
          type: integer
          format: int64
        at:
          type: string
          format: date-time
        actorId:
          type: string
          format: uuid
          description: Absent for the command line and for a deleted account.
        actorName:
          type: string
        action:
          type: string
          description: "The kind of target and a verb: `question.publish`."
        targetId:
          type: string
        targetName:
          type: string
          description: The current name of the changed account or course, if `details` has
            none.
        details:
          type: object
          additionalProperties: true
    AuditEntryPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        totalCount:
          type: integer
    SubjectCode:
      type: string
      pattern: ^[a-z][a-z0-9]*(-[a-z0-9]+)*$
      maxLength: 40
    SubjectCategory:
      type: string
      enum:
        - public
        - specialised
    TargetScores:
      type: object
      required:
        - top
        - key
        - regular
      properties:
        top:
          type: integer
          minimum: 0
          maximum: 1000
        key:
          type: integer
          minimum: 0
          maximum: 1000
        regular:
          type: integer
          minimum: 0
          maximum: 1000
    SubjectVariant:
      type: object
      required:
        - code
        - name
      properties:
        code:
          $ref: "#/components/schemas/SubjectCode"
        name:
          $ref: "#/components/schemas/LocalizedName"
    Chapter:
      type: object
      required:
        - id
        - name
        - weight
        - variants
      properties:
        id:
          type: string
          format: uuid
        parentId:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/LocalizedName"
        weight:
          type: number
          description: Percent of the subject's marks. A parent's weight includes its
            children's.
        variants:
          type: array
          description: The variants that examine the chapter; empty means all of them.
          items:
            type: string
    Subject:
      type: object
      required:
        - code
        - name
        - shortName
        - category
        - fullMarks
        - syllabusYear
        - targetScores
        - variants
        - chapters
      properties:
        code:
          $ref: "#/components/schemas/SubjectCode"
        name:
          $ref: "#/components/schemas/LocalizedName"
        shortName:
          $ref: "#/components/schemas/LocalizedName"
        category:
          $ref: "#/components/schemas/SubjectCategory"
        fullMarks:
          type: integer
        syllabusYear:
          type: integer
        targetScores:
          $ref: "#/components/schemas/TargetScores"
        variants:
          type: array
          items:
            $ref: "#/components/schemas/SubjectVariant"
        chapters:
          type: array
          description: In syllabus order, each parent before its children. A parent may
            have none.
          items:
            $ref: "#/components/schemas/Chapter"
    PresetPaper:
      type: object
      required:
        - subject
      properties:
        subject:
          $ref: "#/components/schemas/SubjectCode"
        variant:
          $ref: "#/components/schemas/SubjectCode"
    PresetTrack:
      type: string
      enum:
        - academic
        - professional
    PaperPreset:
      type: object
      required:
        - specialSubject
        - name
        - track
        - papers
      properties:
        specialSubject:
          $ref: "#/components/schemas/SubjectCode"
        name:
          $ref: "#/components/schemas/LocalizedName"
        track:
          $ref: "#/components/schemas/PresetTrack"
        papers:
          type: array
          items:
            $ref: "#/components/schemas/PresetPaper"
    SubjectList:
      type: object
      required:
        - items
        - presets
        - defaultExamDate
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Subject"
        presets:
          type: array
          description: A specialised subject has a preset for each track that offers it.
          items:
            $ref: "#/components/schemas/PaperPreset"
        defaultExamDate:
          type: string
          format: date
    QuestionType:
      type: string
      enum:
        - single
        - multi
        - fill
        - written
    Passage:
      type: object
      required:
        - id
        - text
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          description: A cloze passage marks blank n as `__n__`.
    Question:
      type: object
      required:
        - id
        - version
        - subject
        - chapter
        - type
        - stem
        - options
        - answer
        - acceptedAnswers
        - explanation
        - points
        - syllabusYear
        - retired
        - publishedAt
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        subject:
          $ref: "#/components/schemas/SubjectCode"
        chapter:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/QuestionType"
        stem:
          type: string
        options:
          type: array
          items:
            type: string
        answer:
          type: array
          description: Letters for a choice, one key per blank, or the model answer.
          items:
            type: string
        acceptedAnswers:
          type: array
          description: The accepted forms of each blank, starting with its key.
          items:
            type: array
            items:
              type: string
        blankCount:
          type: integer
          description: The blanks of a fill-in whose answer key is withheld.
          x-go-type-skip-optional-pointer: true
        explanation:
          type: string
        points:
          type: number
        syllabusYear:
          type: integer
        examYear:
          type: integer
          x-go-type-skip-optional-pointer: true
        sourcePaper:
          type: string
          x-go-type-skip-optional-pointer: true
        passage:
          $ref: "#/components/schemas/Passage"
        passageIndex:
          type: integer
          x-go-type-skip-optional-pointer: true
        retired:
          type: boolean
        publishedAt:
          type: string
          format: date-time
    QuestionPage:
      type: object
      required:
        - items
        - removedIds
        - cursor
        - hasMore
        - remainingCount
      properties:
        items:
          type: array
          description: Each replaces the cached copy. Retiring a question does not change
            its version.
          items:
            $ref: "#/components/schemas/Question"
        removedIds:
          type: array
          description: Questions that are kept out of the practice bank.
          items:
            type: string
            format: uuid
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: The number of changes after this page.
    StoreName:
      type: string
      enum:
        - app_store
        - google_play
    Receipt:
      type: object
      required:
        - store
        - data
      properties:
        store:
          $ref: "#/components/schemas/StoreName"
        data:
          type: string
          maxLength: 16384
          description: The App Store's signed transaction (a JWS), or Google Play's
            original JSON.
        signature:
          type: string
          maxLength: 2048
          description: Google Play's Base64 signature.
    VerifiedPurchase:
      type: object
      required:
        - courseId
      properties:
        courseId:
          type: string
          format: uuid
    RestoreInput:
      type: object
      required:
        - receipts
      properties:
        receipts:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/Receipt"
    RestoreResult:
      type: object
      required:
        - courseIds
        - refusalCodes
      properties:
        courseIds:
          type: array
          description: The courses that the receipts grant, each once.
          items:
            type: string
            format: uuid
        refusalCodes:
          type: array
          description: The error codes of the refused receipts, each once.
          items:
            type: string
    Purchase:
      type: object
      required:
        - id
        - store
        - purchasedAt
        - isRevoked
        - courseId
        - courseTitle
        - subject
      properties:
        id:
          type: string
          format: uuid
        store:
          $ref: "#/components/schemas/StoreName"
        purchasedAt:
          type: string
          format: date-time
        isRevoked:
          type: boolean
        courseId:
          type: string
          format: uuid
        courseTitle:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        coverUrl:
          type: string
    PurchaseList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Purchase"
    AppStoreNotification:
      type: object
      required:
        - signedPayload
      properties:
        signedPayload:
          type: string
          maxLength: 65536
    ChatFilter:
      type: string
      enum:
        - all
        - questions
        - answered
    ChatMessage:
      type: object
      required:
        - id
        - sessionId
        - userId
        - displayName
        - isTeacher
        - text
        - isQuestion
        - answered
        - sentAt
        - sequence
        - changeSequence
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        isTeacher:
          type: boolean
        text:
          type: string
        isQuestion:
          type: boolean
        answered:
          type: boolean
        reply:
          type: string
          description: The teacher's written answer.
        deleted:
          type: boolean
          description: Present only when true.
        sentAt:
          type: string
          format: date-time
        sequence:
          type: integer
          format: int64
          description: Orders the session's messages.
        changeSequence:
          type: integer
          format: int64
          description: The sequence number of the latest change. Of two copies, the higher
            is newer.
        offsetSeconds:
          type: integer
          description: With the filter `answered`, the question's moment in the replay, if
            it has one.
    ChatMessagePage:
      type: object
      required:
        - items
        - hasMore
      properties:
        items:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/ChatMessage"
        hasMore:
          type: boolean
    CourseTeacher:
      type: object
      required:
        - id
        - displayName
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
    Course:
      type: object
      required:
        - id
        - title
        - description
        - category
        - subject
        - priceLabel
        - published
        - teachers
        - isOwned
        - isTeaching
        - isLive
        - sessionCount
        - replayCount
        - completedCount
        - totalMinutes
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        category:
          $ref: "#/components/schemas/SubjectCategory"
        subject:
          $ref: "#/components/schemas/SubjectCode"
        productId:
          type: string
          description: Absent for a free course.
        priceLabel:
          type: string
        coverUrl:
          type: string
          description: The path of a figure.
        published:
          type: boolean
        teachers:
          type: array
          items:
            $ref: "#/components/schemas/CourseTeacher"
        isOwned:
          type: boolean
        isTeaching:
          type: boolean
          description: The user is one of its teachers or an admin.
        isLive:
          type: boolean
        sessionCount:
          type: integer
          description: Cancelled sessions are not counted.
        replayCount:
          type: integer
        completedCount:
          type: integer
          description: The sessions that the user has watched.
        totalMinutes:
          type: integer
        firstStartAt:
          type: string
          format: date-time
        nextStartAt:
          type: string
          format: date-time
        ownerCount:
          type: integer
          description: Sent by staff operations only.
    CourseList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Course"
    CourseDetail:
      type: object
      required:
        - course
        - sessions
        - materials
      properties:
        course:
          $ref: "#/components/schemas/Course"
        sessions:
          type: array
          items:
            $ref: "#/components/schemas/CourseSession"
        materials:
          type: array
          items:
            $ref: "#/components/schemas/Material"
    SessionState:
      type: string
      enum:
        - scheduled
        - live
        - ended
        - replay_ready
        - cancelled
    CourseSession:
      type: object
      required:
        - id
        - courseId
        - courseTitle
        - subject
        - title
        - startAt
        - durationMin
        - state
        - isCompleted
      properties:
        id:
          type: string
          format: uuid
        courseId:
          type: string
          format: uuid
        courseTitle:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        title:
          type: string
        startAt:
          type: string
          format: date-time
        durationMin:
          type: integer
        state:
          $ref: "#/components/schemas/SessionState"
        startedAt:
          type: string
          format: date-time
          description: When the teacher went live.
        replaySeconds:
          type: integer
        isReplayMissing:
          type: boolean
          description: Present when the class ended without usable video, until a replay
            is uploaded.
        position:
          $ref: "#/components/schemas/PlaybackPosition"
        isCompleted:
          type: boolean
    CourseSessionList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CourseSession"
    PlaybackPosition:
      type: object
      required:
        - seconds
        - at
      properties:
        seconds:
          type: integer
          minimum: 0
          maximum: 86400
        at:
          type: string
          format: date-time
          maxLength: 40
    Material:
      type: object
      required:
        - id
        - courseId
        - title
        - extension
        - contentType
        - byteCount
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        courseId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
          description: Absent for a material of the whole course.
        title:
          type: string
        extension:
          type: string
          description: One of pdf png jpg mp3 docx pptx xlsx zip.
        contentType:
          type: string
        byteCount:
          type: integer
          format: int64
        createdAt:
          type: string
          format: date-time
    MediaLink:
      type: object
      required:
        - url
        - expiresAt
      properties:
        url:
          type: string
          description: A path on this server that needs no bearer token.
        expiresAt:
          type: string
          format: date-time
    MockSectionSummary:
      type: object
      required:
        - name
        - type
        - questionCount
        - totalPoints
      properties:
        name:
          type: string
        type:
          $ref: "#/components/schemas/QuestionType"
        questionCount:
          type: integer
        totalPoints:
          type: number
    MockPaper:
      type: object
      required:
        - id
        - title
        - subject
        - durationMin
        - fullMarks
        - sections
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        variant:
          type: string
          x-go-type-skip-optional-pointer: true
        durationMin:
          type: integer
        fullMarks:
          type: number
        sections:
          type: array
          items:
            $ref: "#/components/schemas/MockSectionSummary"
    MockPaperList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MockPaper"
    MockResultState:
      type: string
      description: The server sets `closed` when no submission arrived in time.
      enum:
        - open
        - closed
        - submitted
    MockAnswer:
      type: object
      required:
        - questionId
        - response
        - answeredAt
      properties:
        questionId:
          type: string
          format: uuid
        response:
          type: array
          maxItems: 20
          items:
            type: string
            maxLength: 20000
        answeredAt:
          type: string
          format: date-time
          maxLength: 40
    MockAnswerBatch:
      type: object
      required:
        - answers
      properties:
        answers:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/MockAnswer"
    MockSubmission:
      type: object
      required:
        - answers
        - submittedAt
      properties:
        answers:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/MockAnswer"
        submittedAt:
          type: string
          format: date-time
          maxLength: 40
    MockSelfMark:
      type: object
      required:
        - questionId
        - points
        - markedAt
      properties:
        questionId:
          type: string
          format: uuid
        points:
          type: number
          minimum: 0
          maximum: 1000
        markedAt:
          type: string
          format: date-time
          maxLength: 40
    MockRank:
      type: object
      required:
        - studentCount
        - lowerCount
      properties:
        studentCount:
          type: integer
        lowerCount:
          type: integer
          description: The ranked students with a lower score.
    MockResultSummary:
      type: object
      required:
        - id
        - paperId
        - title
        - subject
        - state
        - startedAt
        - deadlineAt
        - fullMarks
        - score
        - selfMarkedScore
      properties:
        id:
          type: string
          format: uuid
        paperId:
          type: string
          format: uuid
        title:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        state:
          $ref: "#/components/schemas/MockResultState"
        startedAt:
          type: string
          format: date-time
        deadlineAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
        fullMarks:
          type: number
        score:
          type: number
          description: The marks of the choices and fill-ins.
        selfMarkedScore:
          type: number
          description: The marks of the written questions.
    MockResultList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MockResultSummary"
    MockResult:
      type: object
      required:
        - id
        - paperId
        - title
        - subject
        - state
        - startedAt
        - deadlineAt
        - fullMarks
        - score
        - selfMarkedScore
        - sections
        - sectionScores
        - questions
        - answers
        - selfMarks
      properties:
        id:
          type: string
          format: uuid
        paperId:
          type: string
          format: uuid
        title:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        state:
          $ref: "#/components/schemas/MockResultState"
        startedAt:
          type: string
          format: date-time
        deadlineAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
        fullMarks:
          type: number
        score:
          type: number
          description: The marks of the choices and fill-ins.
        selfMarkedScore:
          type: number
          description: The marks of the written questions.
        sections:
          type: array
          items:
            $ref: "#/components/schemas/MockSectionSummary"
        sectionScores:
          type: array
          description: One for each section.
          items:
            type: number
        questions:
          type: array
          description: In section order, each with its points in this paper.
          items:
            $ref: "#/components/schemas/Question"
        answers:
          type: array
          items:
            $ref: "#/components/schemas/MockAnswer"
        selfMarks:
          type: array
          items:
            $ref: "#/components/schemas/MockSelfMark"
        rank:
          $ref: "#/components/schemas/MockRank"
    HomeworkState:
      type: string
      enum:
        - not_started
        - draft
        - submitted
        - late
    HomeworkResponse:
      type: array
      maxItems: 20
      items:
        type: string
        maxLength: 5000
    Homework:
      type: object
      required:
        - id
        - sessionId
        - sessionTitle
        - courseId
        - courseTitle
        - subject
        - title
        - dueAt
        - questionCount
        - totalPoints
        - state
        - unmarkedCount
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        sessionTitle:
          type: string
        courseId:
          type: string
          format: uuid
        courseTitle:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        title:
          type: string
        dueAt:
          type: string
          format: date-time
        questionCount:
          type: integer
        totalPoints:
          type: number
        state:
          $ref: "#/components/schemas/HomeworkState"
        submittedAt:
          type: string
          format: date-time
        score:
          type: number
          description: The points given so far.
        unmarkedCount:
          type: integer
          description: Written answers that await the teacher.
    HomeworkList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Homework"
    HomeworkPhoto:
      type: object
      required:
        - id
        - url
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: A signed path that lasts an hour.
    HomeworkAnswer:
      type: object
      required:
        - questionId
        - response
        - photos
        - comment
      properties:
        questionId:
          type: string
          format: uuid
        response:
          $ref: "#/components/schemas/HomeworkResponse"
        photos:
          type: array
          items:
            $ref: "#/components/schemas/HomeworkPhoto"
        correct:
          type: boolean
        points:
          type: number
        comment:
          type: string
    HomeworkDetail:
      type: object
      required:
        - homework
        - questions
        - answers
      properties:
        homework:
          $ref: "#/components/schemas/Homework"
        questions:
          type: array
          items:
            $ref: "#/components/schemas/Question"
        answers:
          type: array
          description: One for each question, in the same order.
          items:
            $ref: "#/components/schemas/HomeworkAnswer"
    HomeworkDraftAnswer:
      type: object
      required:
        - response
        - at
      properties:
        response:
          $ref: "#/components/schemas/HomeworkResponse"
        at:
          type: string
          format: date-time
    HomeworkFinalAnswer:
      type: object
      required:
        - questionId
        - response
      properties:
        questionId:
          type: string
          format: uuid
        response:
          $ref: "#/components/schemas/HomeworkResponse"
    HomeworkSubmissionInput:
      type: object
      required:
        - answers
      properties:
        answers:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/HomeworkFinalAnswer"
    PlaybackLink:
      type: object
      required:
        - kind
        - url
        - expiresAt
      properties:
        kind:
          type: string
          enum:
            - live
            - replay
          description: An HLS playlist or an MP4 file.
        url:
          type: string
          description: A path on this server that needs no bearer token.
        expiresAt:
          type: string
          format: date-time
        byteCount:
          type: integer
          format: int64
          description: The size of a replay.
        durationSeconds:
          type: integer
          description: The length of a replay.
    BroadcastStatus:
      type: object
      required:
        - state
        - isEncoderInstalled
        - canUploadReplay
        - recordedSeconds
      properties:
        state:
          $ref: "#/components/schemas/SessionState"
        isEncoderInstalled:
          type: boolean
          description: The server finds ffmpeg and ffprobe.
        canUploadReplay:
          type: boolean
        recordedSeconds:
          type: integer
          description: The length of the video encoded so far.
        endsAt:
          type: string
          format: date-time
          description: When a live session ends by itself unless another chunk arrives.
        problem:
          type: string
          enum:
            - media_disk_full
            - encoder_failed
            - nothing_recorded
            - replay_failed
          description: The server retries after the first two. The last two need an
            uploaded replay.
    ChunkReceipt:
      type: object
      required:
        - needsNewRecording
      properties:
        needsNewRecording:
          type: boolean
          description: The encoder was interrupted. Send this recording's remaining
            chunks, then start another.
    Figure:
      type: object
      required:
        - url
        - width
        - height
      properties:
        url:
          type: string
        width:
          type: integer
        height:
          type: integer
    QuestionNote:
      type: object
      required:
        - questionId
        - text
        - isFavourite
      properties:
        questionId:
          type: string
          format: uuid
        text:
          type: string
        isFavourite:
          type: boolean
    QuestionNoteList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/QuestionNote"
    Profile:
      type: object
      required:
        - targetTier
        - track
        - specialSubject
        - levels
        - examDate
        - hoursPerDay
        - timeZone
      properties:
        targetTier:
          type: string
          enum:
            - top
            - key
            - regular
        track:
          type: string
          enum:
            - academic
            - professional
        specialSubject:
          type: string
          minLength: 1
          maxLength: 64
          description: A subject code.
        levels:
          type: object
          description: The level in each of the student's subjects, keyed by subject code.
          minProperties: 1
          maxProperties: 6
          additionalProperties:
            type: integer
            minimum: 1
            maximum: 5
        variants:
          type: object
          description: Variant codes keyed by subject code. A subject without one has
            every chapter.
          maxProperties: 6
          additionalProperties:
            type: string
            maxLength: 64
        examDate:
          type: string
          format: date
          maxLength: 10
        hoursPerDay:
          type: integer
          minimum: 1
          maximum: 14
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA name.
    Plan:
      type: object
      required:
        - id
        - userId
        - generatedAt
        - examDate
        - phases
        - shares
        - weakChapterIds
        - weeks
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        generatedAt:
          type: string
          format: date-time
        examDate:
          type: string
          format: date
        phases:
          type: array
          description: The phases from the day of generation to the day before the exam.
          items:
            $ref: "#/components/schemas/PlanPhase"
        shares:
          type: array
          items:
            $ref: "#/components/schemas/PlanShare"
        weakChapterIds:
          type: array
          items:
            type: string
            format: uuid
        weeks:
          type: array
          description: Every week that has tasks, including those kept from earlier plans.
          items:
            $ref: "#/components/schemas/PlanWeek"
    PlanPhaseName:
      type: string
      enum:
        - foundation
        - strengthening
        - sprint
    PlanPhase:
      type: object
      required:
        - name
        - startDate
        - dayCount
      properties:
        name:
          $ref: "#/components/schemas/PlanPhaseName"
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
    PlanShare:
      type: object
      description: A subject's portion of a day without sessions, and the inputs of
        its weight.
      required:
        - subject
        - level
        - fullMarks
        - minutes
        - percent
      properties:
        subject:
          type: string
        level:
          type: integer
        fullMarks:
          type: integer
        minutes:
          type: integer
        percent:
          type: integer
    PlanWeek:
      type: object
      description: Monday to Sunday. `phase` is that of the week's first day with tasks.
      required:
        - startDate
        - phase
        - tasks
      properties:
        startDate:
          type: string
          format: date
        phase:
          $ref: "#/components/schemas/PlanPhaseName"
        tasks:
          type: array
          items:
            $ref: "#/components/schemas/PlanTask"
    PlanTask:
      type: object
      required:
        - id
        - date
        - subject
        - kind
        - minutes
        - done
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        subject:
          type: string
        kind:
          type: string
          enum:
            - session
            - study
            - drill
            - mixed
            - paper
            - review
        refId:
          type: string
          format: uuid
          description: The session of a `session`, or the chapter of a `study` or `drill`.
        part:
          type: integer
          description: Numbers the pieces of work over 120 minutes.
        minutes:
          type: integer
        done:
          type: boolean
    AttemptContext:
      type: string
      enum:
        - practice
        - homework
        - mock
    AttemptInput:
      type: object
      required:
        - id
        - questionId
        - questionVersion
        - context
        - response
        - at
      properties:
        id:
          type: string
          format: uuid
        questionId:
          type: string
          format: uuid
        questionVersion:
          type: integer
          minimum: 0
          maximum: 2147483647
        context:
          $ref: "#/components/schemas/AttemptContext"
        isRedo:
          type: boolean
          x-go-type-skip-optional-pointer: true
        response:
          type: array
          maxItems: 20
          items:
            type: string
            maxLength: 20000
        selfMarkedCorrect:
          type: boolean
        selfMarkedPoints:
          type: number
          minimum: 0
          maximum: 1000
        at:
          type: string
          format: date-time
          maxLength: 40
    AttemptResult:
      type: object
      required:
        - id
        - status
        - correct
      properties:
        id:
          type: string
          format: uuid
        status:
          type: string
          enum:
            - accepted
            - refused
        correct:
          type: boolean
          description: Always false for a refused attempt.
        code:
          type: string
          description: "Why it was refused: `question_not_found`, `invalid_points` or
            `id_conflict`."
          x-go-type-skip-optional-pointer: true
    AttemptResultList:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/AttemptResult"
    WrongItem:
      type: object
      required:
        - questionId
        - timesWrong
        - lastWrongAt
        - mastered
        - correctRedoCount
        - question
      properties:
        questionId:
          type: string
          format: uuid
        timesWrong:
          type: integer
        lastWrongAt:
          type: string
          format: date-time
        lastRedoAt:
          type: string
          format: date-time
          description: The latest correct redo since `lastWrongAt`.
        mastered:
          type: boolean
        correctRedoCount:
          type: integer
          description: Correct redos in a row, up to 2.
        question:
          $ref: "#/components/schemas/Question"
    WrongItemList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WrongItem"
    Progress:
      type: object
      required:
        - attemptCount
        - correctCount
        - studyDays
      properties:
        attemptCount:
          type: integer
        correctCount:
          type: integer
        studyDays:
          type: array
          description: The dates with at least one attempt, oldest first.
          items:
            $ref: "#/components/schemas/StudyDay"
    StudyDay:
      type: object
      required:
        - date
        - attemptCount
        - correctCount
      properties:
        date:
          type: string
          format: date
        attemptCount:
          type: integer
        correctCount:
          type: integer
    QuestionResult:
      type: object
      required:
        - questionId
        - correct
        - at
      properties:
        questionId:
          type: string
          format: uuid
        correct:
          type: boolean
        at:
          type: string
          format: date-time
    QuestionResultList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/QuestionResult"
    RegradeResult:
      type: object
      required:
        - attemptCount
        - changedCount
        - studentCount
      properties:
        attemptCount:
          type: integer
          description: Attempts that were graded again.
        changedCount:
          type: integer
          description: Attempts whose result changed.
        studentCount:
          type: integer
          description: Students with a changed result.
    QuestionStatistics:
      type: object
      required:
        - version
        - studentCount
        - correctCount
        - commonWrongChoice
        - commonWrongCount
      properties:
        version:
          type: integer
          description: The version that the figures describe.
        studentCount:
          type: integer
        correctCount:
          type: integer
        commonWrongChoice:
          type: string
          description: Letters, such as `B` or `AC`. Empty when no student chose wrongly,
            and for other types.
        commonWrongCount:
          type: integer
    QuestionStatisticsResult:
      type: object
      properties:
        statistics:
          $ref: "#/components/schemas/QuestionStatistics"
    ReportReason:
      type: string
      enum:
        - answer
        - question
        - explanation
        - other
    QuestionReport:
      type: object
      required:
        - id
        - questionId
        - subject
        - content
        - reason
        - comment
        - reporterName
        - createdAt
        - isEditedSince
      properties:
        id:
          type: string
          format: uuid
        questionId:
          type: string
          format: uuid
        subject:
          type: string
        content:
          $ref: "#/components/schemas/QuestionContent"
        reason:
          $ref: "#/components/schemas/ReportReason"
        comment:
          type: string
        reporterName:
          type: string
        createdAt:
          type: string
          format: date-time
        isEditedSince:
          type: boolean
          description: The student saw an earlier version.
    QuestionReportPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/QuestionReport"
        totalCount:
          type: integer
    SuspectKey:
      type: object
      required:
        - questionId
        - subject
        - content
        - statistics
      properties:
        questionId:
          type: string
          format: uuid
        subject:
          type: string
        content:
          $ref: "#/components/schemas/QuestionContent"
        statistics:
          $ref: "#/components/schemas/QuestionStatistics"
    SuspectKeyPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SuspectKey"
        totalCount:
          type: integer
    ReminderType:
      type: string
      enum:
        - live
        - homework
        - custom
    ReminderRepeat:
      type: string
      description: Only a custom reminder repeats.
      enum:
        - none
        - daily
        - weekly
    ReminderInput:
      type: object
      required:
        - type
        - enabled
        - at
      properties:
        type:
          $ref: "#/components/schemas/ReminderType"
        refId:
          type: string
          format: uuid
          description: The session or homework.
        title:
          type: string
          maxLength: 80
          description: Required for a custom reminder.
        fireAt:
          type: string
          format: date-time
          maxLength: 40
          description: The first occurrence. Required for a custom reminder.
        repeat:
          $ref: "#/components/schemas/ReminderRepeat"
        leadMin:
          type: integer
          minimum: 0
          maximum: 10080
          description: Live has 15 by default and at most 120. Homework has 1440 by default.
        enabled:
          type: boolean
        at:
          type: string
          format: date-time
          maxLength: 40
    Reminder:
      type: object
      required:
        - id
        - type
        - title
        - repeat
        - leadMin
        - enabled
        - at
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/ReminderType"
        refId:
          type: string
          format: uuid
        title:
          type: string
          description: Empty unless the reminder is custom.
        fireAt:
          type: string
          format: date-time
          description: Custom only. Other types fire `leadMin` before their target's
            current time.
        repeat:
          $ref: "#/components/schemas/ReminderRepeat"
        leadMin:
          type: integer
        enabled:
          type: boolean
        at:
          type: string
          format: date-time
    ReminderSwitch:
      type: object
      required:
        - enabled
        - at
      properties:
        enabled:
          type: boolean
        at:
          type: string
          format: date-time
          maxLength: 40
    CourseReminder:
      type: object
      description: Decides for each session of the course whose own reminder is absent
        or older.
      required:
        - courseId
        - enabled
        - at
      properties:
        courseId:
          type: string
          format: uuid
        enabled:
          type: boolean
        at:
          type: string
          format: date-time
    ReminderList:
      type: object
      required:
        - items
        - courses
        - isMailEnabled
        - isMailAvailable
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reminder"
        courses:
          type: array
          items:
            $ref: "#/components/schemas/CourseReminder"
        isMailEnabled:
          type: boolean
        isMailAvailable:
          type: boolean
          description: The server sends mail and the user's address is confirmed.
    CourseInput:
      type: object
      required:
        - title
        - description
        - subject
        - priceLabel
        - teacherIds
      properties:
        title:
          type: string
          maxLength: 100
        description:
          type: string
          maxLength: 2000
        subject:
          $ref: "#/components/schemas/SubjectCode"
        productId:
          type: string
          maxLength: 150
          pattern: ^[A-Za-z0-9._-]+$
          description: The stores' product id. A course without one is free and has no
            priceLabel.
        priceLabel:
          type: string
          maxLength: 20
        coverUrl:
          type: string
          maxLength: 100
          pattern: ^/figures/[0-9a-f]{64}\.[a-z]+$
          description: A url from `POST /staff/figures`.
        teacherIds:
          type: array
          maxItems: 10
          uniqueItems: true
          items:
            type: string
            format: uuid
    SessionSeriesInput:
      type: object
      required:
        - titles
        - firstDate
        - time
        - timeZone
        - durationMin
      properties:
        titles:
          type: array
          minItems: 1
          maxItems: 60
          items:
            type: string
            maxLength: 100
        firstDate:
          type: string
          format: date
          maxLength: 10
        time:
          type: string
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA name.
        durationMin:
          type: integer
          minimum: 5
          maximum: 480
    SessionInput:
      type: object
      required:
        - title
        - startAt
        - durationMin
      properties:
        title:
          type: string
          maxLength: 100
        startAt:
          type: string
          format: date-time
          maxLength: 40
        durationMin:
          type: integer
          minimum: 5
          maximum: 480
    GrantInput:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
    EntitlementSource:
      type: string
      enum:
        - store
        - free
        - staff
    RosterEntry:
      type: object
      required:
        - userId
        - displayName
        - email
        - source
        - grantedAt
        - completedCount
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        source:
          $ref: "#/components/schemas/EntitlementSource"
        grantedAt:
          type: string
          format: date-time
        completedCount:
          type: integer
    RosterPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/RosterEntry"
        totalCount:
          type: integer
    MockPoints:
      type: number
      description: At most two decimal places.
      minimum: 0.01
      maximum: 1000
    MockQuestionInput:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        points:
          $ref: "#/components/schemas/MockPoints"
    MockSectionInput:
      type: object
      required:
        - name
        - type
        - points
        - questions
      properties:
        name:
          type: string
          maxLength: 100
          pattern: \S
        type:
          $ref: "#/components/schemas/QuestionType"
        points:
          $ref: "#/components/schemas/MockPoints"
        expectedCount:
          type: integer
          minimum: 1
          maximum: 200
          x-go-type-skip-optional-pointer: true
        expectedPoints:
          $ref: "#/components/schemas/MockPoints"
        questions:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/MockQuestionInput"
    MockPaperInput:
      type: object
      required:
        - title
        - subject
        - durationMin
        - fullMarks
        - sections
      properties:
        title:
          type: string
          maxLength: 100
          pattern: \S
        subject:
          $ref: "#/components/schemas/SubjectCode"
        variant:
          type: string
          maxLength: 40
          x-go-type-skip-optional-pointer: true
        durationMin:
          type: integer
          minimum: 1
          maximum: 360
        fullMarks:
          $ref: "#/components/schemas/MockPoints"
        sections:
          type: array
          maxItems: 20
          items:
            $ref: "#/components/schemas/MockSectionInput"
    MockPaperUpdate:
      type: object
      required:
        - revision
        - content
      properties:
        revision:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: The revision that the edit is based on.
        content:
          $ref: "#/components/schemas/MockPaperInput"
    MockPaperProblem:
      type: object
      required:
        - code
      properties:
        code:
          type: string
        sectionNumber:
          type: integer
          x-go-type-skip-optional-pointer: true
        questionNumber:
          type: integer
          x-go-type-skip-optional-pointer: true
    MockPaperQuestion:
      type: object
      required:
        - id
        - content
      properties:
        id:
          type: string
          format: uuid
        content:
          $ref: "#/components/schemas/QuestionContent"
    MockPaperQuestionIds:
      type: object
      required:
        - ids
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
    StaffMockPaper:
      type: object
      required:
        - id
        - revision
        - published
        - content
        - questions
        - problems
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
        published:
          type: boolean
        content:
          $ref: "#/components/schemas/MockPaperInput"
        questions:
          type: array
          description: The latest version of each question that has one.
          items:
            $ref: "#/components/schemas/MockPaperQuestion"
        problems:
          type: array
          description: What keeps the paper from being published.
          items:
            $ref: "#/components/schemas/MockPaperProblem"
    StaffMockPaperRow:
      type: object
      required:
        - paper
        - published
        - hasProblems
        - resultCount
      properties:
        paper:
          $ref: "#/components/schemas/MockPaper"
        published:
          type: boolean
        hasProblems:
          type: boolean
          description: Students cannot start such a paper.
        resultCount:
          type: integer
    StaffMockPaperPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StaffMockPaperRow"
        totalCount:
          type: integer
    MockBlueprintSection:
      type: object
      required:
        - name
        - type
        - questionCount
        - points
        - totalPoints
      properties:
        name:
          $ref: "#/components/schemas/LocalizedName"
        type:
          $ref: "#/components/schemas/QuestionType"
        questionCount:
          type: integer
        points:
          type: number
        totalPoints:
          type: number
    MockBlueprint:
      type: object
      required:
        - subject
        - durationMin
        - sections
      properties:
        subject:
          $ref: "#/components/schemas/SubjectCode"
        variant:
          type: string
          x-go-type-skip-optional-pointer: true
        durationMin:
          type: integer
        sections:
          type: array
          items:
            $ref: "#/components/schemas/MockBlueprintSection"
    MockBlueprintList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MockBlueprint"
    MockScoreDistribution:
      type: object
      required:
        - studentCount
        - meanScore
        - medianScore
        - highestScore
        - bucketCounts
      properties:
        studentCount:
          type: integer
        meanScore:
          type: number
        medianScore:
          type: number
        highestScore:
          type: number
        bucketCounts:
          type: array
          description: Ten bands of 10% of the objective marks. The last includes 100%.
          items:
            type: integer
    HomeworkInput:
      type: object
      required:
        - sessionId
        - title
        - dueAt
        - questionIds
      properties:
        sessionId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 100
        dueAt:
          type: string
          format: date-time
        questionIds:
          type: array
          minItems: 1
          maxItems: 100
          uniqueItems: true
          items:
            type: string
            format: uuid
    HomeworkChange:
      type: object
      required:
        - title
        - dueAt
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        dueAt:
          type: string
          format: date-time
    StaffHomework:
      type: object
      required:
        - id
        - sessionId
        - sessionTitle
        - courseId
        - courseTitle
        - subject
        - title
        - dueAt
        - questionCount
        - totalPoints
        - studentCount
        - submittedCount
        - lateCount
        - unmarkedCount
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        sessionTitle:
          type: string
        courseId:
          type: string
          format: uuid
        courseTitle:
          type: string
        subject:
          $ref: "#/components/schemas/SubjectCode"
        title:
          type: string
        dueAt:
          type: string
          format: date-time
        questionCount:
          type: integer
        totalPoints:
          type: number
        studentCount:
          type: integer
        submittedCount:
          type: integer
          description: Late submissions included.
        lateCount:
          type: integer
        unmarkedCount:
          type: integer
          description: Submissions with an unmarked answer.
        averageScore:
          type: number
          description: Of the fully marked submissions.
    StaffHomeworkList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StaffHomework"
    WithheldQuestion:
      type: object
      required:
        - questionId
        - homeworkTitle
        - courseTitle
        - dueAt
      properties:
        questionId:
          type: string
          format: uuid
        homeworkTitle:
          type: string
        courseTitle:
          type: string
        dueAt:
          type: string
          format: date-time
    WithheldQuestionList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WithheldQuestion"
    HomeworkQuestionResult:
      type: object
      required:
        - id
        - content
        - inPracticeBank
        - gradedCount
        - missedCount
      properties:
        id:
          type: string
          format: uuid
        content:
          $ref: "#/components/schemas/QuestionContent"
        inPracticeBank:
          type: boolean
        gradedCount:
          type: integer
        missedCount:
          type: integer
    StaffHomeworkDetail:
      type: object
      required:
        - homework
        - questions
      properties:
        homework:
          $ref: "#/components/schemas/StaffHomework"
        questions:
          type: array
          items:
            $ref: "#/components/schemas/HomeworkQuestionResult"
    HomeworkStudent:
      type: object
      required:
        - userId
        - displayName
        - email
        - state
        - unmarkedCount
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        state:
          $ref: "#/components/schemas/HomeworkState"
        submittedAt:
          type: string
          format: date-time
        score:
          type: number
        unmarkedCount:
          type: integer
    HomeworkStudentPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HomeworkStudent"
        totalCount:
          type: integer
    HomeworkSubmission:
      type: object
      required:
        - student
        - answers
      properties:
        student:
          $ref: "#/components/schemas/HomeworkStudent"
        answers:
          type: array
          items:
            $ref: "#/components/schemas/HomeworkAnswer"
        nextUnmarkedUserId:
          type: string
          format: uuid
    HomeworkMark:
      type: object
      required:
        - points
        - comment
      properties:
        points:
          type: number
          minimum: 0
          maximum: 1000
        comment:
          type: string
          maxLength: 2000
    CourseQuestion:
      type: object
      required:
        - id
        - content
        - canRegrade
      properties:
        id:
          type: string
          format: uuid
        content:
          $ref: "#/components/schemas/QuestionContent"
        canRegrade:
          type: boolean
    CourseQuestionPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CourseQuestion"
        totalCount:
          type: integer
    ImportEncoding:
      type: string
      description: The encoding of a text file without a byte-order mark; utf-8 when absent.
      enum:
        - utf-8
        - gb18030
    ImportRowStatus:
      type: string
      enum:
        - created
        - updated
        - unchanged
        - rejected
    ImportUpload:
      type: object
      required:
        - id
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
    ImportProblem:
      type: object
      description: An error or warning. server/internal/bank/importer/problem/codes.go
        lists the codes.
      required:
        - code
        - message
        - params
        - rowNumber
      properties:
        code:
          type: string
        message:
          type: string
        params:
          type: object
          description: The values in the message, by name, for a translation.
          additionalProperties:
            type: string
        sheet:
          type: string
          x-go-type-skip-optional-pointer: true
        rowNumber:
          type: integer
          description: 0 for the whole file; a line number in numbered text.
        column:
          type: string
          description: The header as the file spells it.
          x-go-type-skip-optional-pointer: true
    ImportDraft:
      type: object
      description: A row as far as it could be read, in the fields of the question
        editor. That of a rejected row may break any rule.
      required:
        - type
        - stem
        - options
        - answer
        - acceptedAnswers
        - explanation
        - points
      properties:
        chapterId:
          type: string
          format: uuid
          description: Absent when the row names no known chapter.
        type:
          $ref: "#/components/schemas/QuestionType"
        passage:
          type: string
          x-go-type-skip-optional-pointer: true
        passageIndex:
          type: integer
          x-go-type-skip-optional-pointer: true
        stem:
          type: string
        options:
          type: array
          items:
            type: string
        answer:
          type: array
          items:
            type: string
        acceptedAnswers:
          type: array
          items:
            type: array
            items:
              type: string
        explanation:
          type: string
        points:
          type: number
        examYear:
          type: integer
          x-go-type-skip-optional-pointer: true
        sourcePaper:
          type: string
          x-go-type-skip-optional-pointer: true
    ImportRow:
      type: object
      required:
        - rowNumber
        - status
        - draft
        - warnings
      properties:
        sheet:
          type: string
          x-go-type-skip-optional-pointer: true
        rowNumber:
          type: integer
        status:
          $ref: "#/components/schemas/ImportRowStatus"
        questionId:
          type: string
          format: uuid
          description: The stored question that the row matches.
        draft:
          $ref: "#/components/schemas/ImportDraft"
        error:
          $ref: "#/components/schemas/ImportProblem"
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/ImportProblem"
    ImportReport:
      type: object
      required:
        - createdCount
        - updatedCount
        - unchangedCount
        - rejectedCount
        - warnedCount
        - fileWarnings
        - items
        - totalCount
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        rejectedCount:
          type: integer
        warnedCount:
          type: integer
          description: The number of rows with warnings.
        regradableIds:
          type: array
          description: After confirming, the updated questions with a corrected answer key.
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        fileWarnings:
          type: array
          description: Ignored sheets, columns and notes.
          maxItems: 100
          items:
            $ref: "#/components/schemas/ImportProblem"
        items:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/ImportRow"
        totalCount:
          type: integer
          description: The number of rows that match the request's filter.
    ActivityTotals:
      type: object
      required:
        - activeStudentCount
        - newStudentCount
        - attemptCount
      properties:
        activeStudentCount:
          type: integer
        newStudentCount:
          type: integer
        attemptCount:
          type: integer
    ActivityDay:
      type: object
      required:
        - date
        - activeStudentCount
        - attemptCount
      properties:
        date:
          type: string
          format: date
        activeStudentCount:
          type: integer
        attemptCount:
          type: integer
    StudentActivity:
      type: object
      required:
        - studentCount
        - current
        - previous
        - days
      description: "`previous` covers the `dayCount` days before those of `current`."
      properties:
        studentCount:
          type: integer
        current:
          $ref: "#/components/schemas/ActivityTotals"
        previous:
          $ref: "#/components/schemas/ActivityTotals"
        days:
          type: array
          maxItems: 90
          description: Every day of `current`, oldest first.
          items:
            $ref: "#/components/schemas/ActivityDay"
    QuestionState:
      type: string
      enum:
        - draft
        - published
        - retired
    QuestionRevision:
      type: integer
      maximum: 2147483647
      description: Increases with every change. A request with an older one gets 409
        `stale_revision`.
    QuestionContent:
      type: object
      required:
        - type
        - stem
        - options
        - answer
        - acceptedAnswers
        - explanation
      properties:
        chapterId:
          type: string
          format: uuid
          description: The default is the Unsorted chapter.
        type:
          $ref: "#/components/schemas/QuestionType"
        passage:
          type: string
          maxLength: 20000
          x-go-type-skip-optional-pointer: true
        passageIndex:
          type: integer
          minimum: 0
          maximum: 100
          x-go-type-skip-optional-pointer: true
        stem:
          type: string
          maxLength: 20000
        options:
          type: array
          maxItems: 8
          items:
            type: string
            maxLength: 4000
        answer:
          type: array
          description: Letters for a choice, one key per blank, or the model answer.
          maxItems: 20
          items:
            type: string
            maxLength: 20000
        acceptedAnswers:
          type: array
          description: The forms that editors added for each blank, without the derived
            ones.
          maxItems: 20
          items:
            type: array
            maxItems: 20
            items:
              type: string
              maxLength: 1000
        explanation:
          type: string
          maxLength: 20000
        points:
          type: number
          description: The default is 1, or 10 for a written question.
          minimum: 0
          maximum: 300
          x-go-type-skip-optional-pointer: true
        examYear:
          type: integer
          minimum: 0
          maximum: 9999
          x-go-type-skip-optional-pointer: true
        sourcePaper:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
    QuestionProblem:
      type: object
      required:
        - field
        - code
        - message
      properties:
        field:
          type: string
        code:
          type: string
          description: One of `required`, `too_long`, `out_of_range`, `option_count`,
            `empty_option`, `unexpected_options`, `unknown_option` and
            `answer_count`.
        message:
          type: string
    StaffQuestion:
      type: object
      required:
        - id
        - subject
        - state
        - version
        - revision
        - hasDraft
        - inPracticeBank
        - syllabusYear
        - updatedAt
        - content
        - problems
      properties:
        id:
          type: string
          format: uuid
        subject:
          $ref: "#/components/schemas/SubjectCode"
        state:
          $ref: "#/components/schemas/QuestionState"
        version:
          type: integer
          description: The latest published version, or 0.
        revision:
          $ref: "#/components/schemas/QuestionRevision"
        hasDraft:
          type: boolean
          description: If true, `content` is the draft and not the latest version.
        inPracticeBank:
          type: boolean
        syllabusYear:
          type: integer
        passageId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        content:
          $ref: "#/components/schemas/QuestionContent"
        problems:
          type: array
          description: What keeps `content` from being published.
          items:
            $ref: "#/components/schemas/QuestionProblem"
        canRegrade:
          type: boolean
          description: An earlier version is still graded against another key. Absent in
            lists.
    StaffQuestionPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StaffQuestion"
        totalCount:
          type: integer
    QuestionVersion:
      type: object
      required:
        - version
        - content
        - syllabusYear
        - publishedAt
        - isRegraded
      properties:
        version:
          type: integer
        content:
          $ref: "#/components/schemas/QuestionContent"
        syllabusYear:
          type: integer
        publishedAt:
          type: string
          format: date-time
        publisherName:
          type: string
          description: Absent for the command line and for a deleted account.
        isRegraded:
          type: boolean
          description: Its attempts are graded against a later key.
    QuestionVersionList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/QuestionVersion"
    BulkQuestionAction:
      type: string
      enum:
        - move
        - publish
        - retire
        - addToPractice
        - removeFromPractice
    BulkQuestionFailure:
      type: object
      required:
        - id
        - code
        - message
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          description: One of `question_not_found`, `invalid_question`, `not_published`
            and `chapter_not_found`.
        message:
          type: string
    BulkQuestionResult:
      type: object
      required:
        - changedCount
        - failures
        - regradableIds
      properties:
        changedCount:
          type: integer
        failures:
          type: array
          items:
            $ref: "#/components/schemas/BulkQuestionFailure"
        regradableIds:
          type: array
          description: After a publish, the questions with a corrected answer key.
          items:
            type: string
            format: uuid
    DerivedAnswers:
      type: object
      required:
        - derivedAnswers
      properties:
        derivedAnswers:
          type: array
          items:
            type: array
            items:
              type: string
    StaffPassage:
      type: object
      required:
        - id
        - text
        - questionCount
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        questionCount:
          type: integer
    StaffPassagePage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StaffPassage"
        totalCount:
          type: integer
    SyllabusYear:
      type: integer
      minimum: 2000
      maximum: 2100
    SubjectSettings:
      type: object
      required:
        - name
        - shortName
        - category
        - fullMarks
        - targetScores
        - variants
      properties:
        name:
          $ref: "#/components/schemas/LocalizedName"
        shortName:
          $ref: "#/components/schemas/LocalizedName"
        category:
          $ref: "#/components/schemas/SubjectCategory"
        fullMarks:
          type: integer
          minimum: 1
          maximum: 1000
        targetScores:
          $ref: "#/components/schemas/TargetScores"
        variants:
          type: array
          maxItems: 10
          items:
            $ref: "#/components/schemas/SubjectVariant"
    PresetSettings:
      type: object
      required:
        - name
        - track
        - papers
      properties:
        name:
          $ref: "#/components/schemas/LocalizedName"
        track:
          $ref: "#/components/schemas/PresetTrack"
        papers:
          type: array
          minItems: 1
          maxItems: 6
          items:
            $ref: "#/components/schemas/PresetPaper"
    ChapterSettings:
      type: object
      required:
        - name
        - weight
        - variants
      properties:
        parentId:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/LocalizedName"
        weight:
          type: number
          minimum: 0
          maximum: 100
        variants:
          type: array
          maxItems: 10
          items:
            $ref: "#/components/schemas/SubjectCode"
    SyllabusYearResult:
      type: object
      required:
        - retiredCount
      properties:
        retiredCount:
          type: integer
    ChapterCoverage:
      type: object
      description: A parent's counts include its children's.
      required:
        - chapterId
        - subject
        - publishedCount
        - draftCount
        - missingExplanationCount
        - isShortOfQuestions
      properties:
        chapterId:
          type: string
          format: uuid
        subject:
          $ref: "#/components/schemas/SubjectCode"
        publishedCount:
          type: integer
          description: Published questions in the practice bank.
        draftCount:
          type: integer
          description: Questions that were never published.
        missingExplanationCount:
          type: integer
          description: Published questions without an explanation.
        isShortOfQuestions:
          type: boolean
          description: "`publishedCount` is under `minQuestionCount`."
    ChapterCoverageList:
      type: object
      required:
        - items
        - minQuestionCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ChapterCoverage"
        minQuestionCount:
          type: integer
          description: The size of one practice.
    UserState:
      type: string
      enum:
        - active
        - suspended
    ManagedUser:
      type: object
      required:
        - id
        - displayName
        - email
        - role
        - state
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          maxLength: 50
        email:
          type: string
          maxLength: 254
        role:
          $ref: "#/components/schemas/Role"
        state:
          $ref: "#/components/schemas/UserState"
        createdAt:
          type: string
          format: date-time
    ManagedUserPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/ManagedUser"
        totalCount:
          type: integer
    Invitation:
      type: object
      required:
        - id
        - email
        - role
        - language
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          maxLength: 254
        role:
          $ref: "#/components/schemas/Role"
        language:
          $ref: "#/components/schemas/Language"
        expiresAt:
          type: string
          format: date-time
        link:
          type: string
          maxLength: 2000
          description: Sent once, and only by a server without mail, for the admin to pass
            on.
    InvitationList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invitation"
  parameters:
    PageNumber:
      name: page
      in: query
      description: The 1-based page number.
      schema:
        type: integer
        minimum: 1
        maximum: 1000000
    PageSize:
      name: pageSize
      in: query
      description: The default is 20.
      schema:
        type: integer
        minimum: 1
        maximum: 100
    CourseId:
      name: courseId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    SessionId:
      name: sessionId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    MaterialId:
      name: materialId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    MockPaperId:
      name: paperId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    MockResultId:
      name: resultId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    HomeworkId:
      name: homeworkId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    HomeworkQuestionId:
      name: questionId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    HomeworkPhotoId:
      name: photoId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    WrongItemQuestionId:
      name: questionId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    HomeworkStudentId:
      name: userId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ImportId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    QuestionFilterSubject:
      name: subject
      in: query
      schema:
        $ref: "#/components/schemas/SubjectCode"
    QuestionFilterChapterId:
      name: chapterId
      in: query
      description: Matches the chapter and its children.
      schema:
        type: string
        format: uuid
    QuestionFilterType:
      name: type
      in: query
      schema:
        $ref: "#/components/schemas/QuestionType"
    QuestionFilterState:
      name: state
      in: query
      schema:
        $ref: "#/components/schemas/QuestionState"
    QuestionFilterExamYear:
      name: examYear
      in: query
      schema:
        type: integer
        minimum: 0
        maximum: 9999
    QuestionFilterSyllabusYear:
      name: syllabusYear
      in: query
      schema:
        type: integer
        minimum: 0
        maximum: 9999
    QuestionFilterPassageId:
      name: passageId
      in: query
      schema:
        type: string
        format: uuid
    QuestionFilterHasDraft:
      name: hasDraft
      in: query
      schema:
        type: boolean
    QuestionFilterHasExplanation:
      name: hasExplanation
      in: query
      schema:
        type: boolean
    QuestionFilterInPracticeBank:
      name: inPracticeBank
      in: query
      schema:
        type: boolean
    QuestionFilterSearch:
      name: search
      in: query
      description: A question's id, or terms that must all occur in its stem.
      allowEmptyValue: true
      schema:
        type: string
        maxLength: 100
    QuestionOrPassageId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    SubjectCodeInPath:
      name: code
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/SubjectCode"
    ChapterId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ManagedUserId:
      name: userId
      in: path
      required: true
      schema:
        type: string
        format: uuid
