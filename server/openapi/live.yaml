paths:
  /sessions/{sessionId}/playback-link:
    post:
      operationId: createPlaybackLink
      summary: Sign a link to the live stream or the replay, whichever the session has now.
      description: >-
        A user who neither owns nor teaches the course gets 403 `course_not_owned`. A session that is
        neither live nor replay_ready gets 409 `no_video`. Just after the teacher starts, the request
        waits up to 6 seconds for the first segments and then gets 503 `stream_not_ready`; retry it.
      x-roles: [student, teacher, editor, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaybackLink' }
        default: { $ref: '#/components/responses/Error' }
  /staff/sessions/{sessionId}/broadcast:
    get:
      operationId: getBroadcastStatus
      summary: Get the state of a session's video pipeline.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BroadcastStatus' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: startBroadcast
      summary: Make a scheduled session live. Repeating it does nothing.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '204': { description: The session is live. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: stopBroadcast
      summary: End a live session and build its replay in the background. Repeating it does nothing.
      x-roles: [teacher, admin]
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /staff/sessions/{sessionId}/recordings/{recordingId}/chunks/{chunkIndex}:
    put:
      operationId: storeRecordingChunk
      summary: Append a chunk to a recording, which is one WebM stream with video and audio.
      description: >-
        Chunk 0 creates the recording and closes the session's earlier ones. A repeated chunk is
        acknowledged and not stored again. Refusals are `chunk_out_of_order`, `recording_superseded`,
        `session_not_live`, `invalid_recording` and, until space is freed, 503 `media_disk_full`.
      x-roles: [teacher, admin]
      x-max-body-bytes: 16777216
      x-timeout-seconds: 60
      parameters:
        - $ref: '#/components/parameters/SessionId'
        - name: recordingId
          in: path
          required: true
          description: Made by the client.
          schema: { type: string, format: uuid }
        - name: chunkIndex
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 1000000 }
        - name: elapsedMs
          in: query
          description: The time from the recording's first frame to this request. Read for chunk 0.
          schema: { type: integer, minimum: 0, maximum: 86400000 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The chunk is on disk.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChunkReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /staff/sessions/{sessionId}/replay:
    put:
      operationId: uploadReplay
      summary: Store or replace the replay with H.264 video of up to 8 GiB (MP4, MOV, MKV or FLV).
      description: Refusals are `video_not_playable`, `video_codec_unsupported` and `replay_not_allowed`.
      x-roles: [teacher, admin]
      x-max-body-bytes: 8590000000
      x-timeout-seconds: 14400
      parameters:
        - $ref: '#/components/parameters/SessionId'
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
        '204': { description: The session is replay_ready. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PlaybackLink:
      type: object
      required: [kind, url, expiresAt]
      properties:
        kind: { type: string, enum: [live, replay], description: An HLS playlist or an MP4 file. }
        url: { type: string, description: A path on this server that needs no bearer token. }
        expiresAt: { type: string, format: date-time }
        byteCount: { type: integer, format: int64, description: The size of a replay. }
        durationSeconds: { type: integer, description: The length of a replay. }
    BroadcastStatus:
      type: object
      required: [state, isEncoderInstalled, canUploadReplay, recordedSeconds]
      properties:
        state: { $ref: '#/components/schemas/SessionState' }
        isEncoderInstalled: { type: boolean, description: The server finds ffmpeg and ffprobe. }
        canUploadReplay: { type: boolean }
        recordedSeconds: { type: integer, description: The length of the video encoded so far. }
        endsAt:
          type: string
          format: date-time
          description: When a live session ends by itself unless another chunk arrives.
        problem:
          type: string
          enum: [media_disk_full, encoder_failed, nothing_recorded, replay_failed]
          description: The server retries after the first two. The last two need an uploaded replay.
    ChunkReceipt:
      type: object
      required: [needsNewRecording]
      properties:
        needsNewRecording:
          type: boolean
          description: The encoder was interrupted. Send this recording's remaining chunks, then start another.
