openapi: 3.0.3
info:
  title: Lodeline API
  version: 1.0.0
  description: >-
    Chain of custody for soil, ore and waste. Every error has the body `{ code, reason }`, where
    `code` is stable. A project, unit or anomaly outside the caller's access is answered like one
    that does not exist. A body of transactions holds at most 8 MB, any other JSON body 1 MB.
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [health]
      summary: Report that the process runs.
      security: []
      responses:
        '204': { description: The process runs. }
    head:
      operationId: headHealth
      tags: [health]
      summary: Report that the process runs.
      security: []
      responses:
        '204': { description: The process runs. }
  /ready:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report whether the database answers and the photo directory is writable.
      security: []
      responses:
        '204': { description: The instance can serve requests. }
        '503': { $ref: '#/components/responses/Unavailable' }

  /auth/login:
    post:
      operationId: login
      tags: [accounts]
      summary: Open a device session.
      description: Error codes are `invalidCredentials` (401), `inactive` (403) and `rateLimited` (429).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: The tokens, the user and the configuration of each of their projects.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LoginResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
  /auth/logout:
    post:
      operationId: logout
      tags: [accounts]
      summary: End the device session, and with it both tokens.
      security: [{ sessionToken: [] }, { uploadToken: [] }]
      responses:
        '204': { description: The session is ended. }
        '401': { $ref: '#/components/responses/Unauthorized' }
  /config:
    get:
      operationId: getConfig
      tags: [accounts]
      summary: Renew the tokens and read the user, their projects and one configuration.
      parameters:
        - name: project
          in: query
          description: Without it, the response holds no configuration document.
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The session and, with `project`, the members of its configuration document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConfigResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /config-versions/{version}:
    get:
      operationId: getConfigVersion
      tags: [accounts]
      summary: Read one published version of a configuration.
      parameters:
        - { name: version, in: path, required: true, schema: { type: integer, minimum: 1 } }
        - { name: project, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Configuration' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }

  /photos:
    post:
      operationId: uploadPhoto
      tags: [photos]
      summary: Upload a photo before the transactions that reference it.
      description: >-
        A JPEG or PNG image of at most 10 MB and 25 megapixels. Sending the same bytes under the same
        `id` again succeeds. Error codes are `invalidPhoto`, `checksumMismatch` and `photoConflict`
        (422), `tooLarge` (413) and `storageUnavailable` (503).
      security: [{ sessionToken: [] }, { uploadToken: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, transactionId, file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                transactionId: { $ref: '#/components/schemas/Id' }
                sha256: { type: string, description: SHA-256 of the file in hexadecimal. }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The photo is stored durably.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoReceipt' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Unprocessable' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /photos/{id}:
    get:
      operationId: getPhoto
      tags: [photos]
      summary: Download a photo of a chain that the caller may see.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The image.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }

  /transactions:
    post:
      operationId: postTransaction
      tags: [transactions]
      summary: Submit one transaction.
      description: >-
        Idempotent on `id`. A rule breach raises an anomaly and never a refusal. The payload of a 422
        is kept as a rejected transaction.
      security: [{ sessionToken: [] }, { uploadToken: [] }]
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostedTransaction' }
      responses:
        '200':
          description: The transaction is committed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Unprocessable' }
  /transactions/batch:
    post:
      operationId: postTransactionBatch
      tags: [transactions]
      summary: Submit up to 200 transactions, each accepted or refused on its own.
      security: [{ sessionToken: [] }, { uploadToken: [] }]
      parameters:
        - $ref: '#/components/parameters/DeviceTime'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransactionBatch' }
      responses:
        '200':
          description: One result per transaction, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionBatchResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
  /transactions/missing:
    post:
      operationId: findMissingTransactions
      tags: [transactions]
      summary: Tell which of these transactions the server does not hold, as after a restore.
      security: [{ sessionToken: [] }, { uploadToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MissingTransactionsRequest' }
      responses:
        '200':
          description: The ids to send again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissingTransactionsResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
  /transactions/{id}/corrections:
    post:
      operationId: postCorrection
      tags: [corrections]
      summary: Amend the values of a transaction, or void it.
      description: Open to a supervisor, and to the author on the same day. Idempotent on the body's `id`.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionRequest' }
      responses:
        '200':
          description: The corrected transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Unprocessable' }

  /units:
    get:
      operationId: searchUnits
      tags: [units]
      summary: Search units by ID prefix.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - { name: query, in: query, schema: { type: string } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of units, by ID.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitList' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }
  /units/{id}:
    get:
      operationId: getUnit
      tags: [units]
      summary: Read one unit's status.
      parameters:
        - $ref: '#/components/parameters/UnitId'
        - $ref: '#/components/parameters/ProjectFilter'
      responses:
        '200':
          description: The unit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /units/{id}/chain:
    get:
      operationId: getUnitChain
      tags: [units]
      summary: Read a unit's transactions in chain order, with their anomalies.
      parameters:
        - $ref: '#/components/parameters/UnitId'
        - $ref: '#/components/parameters/ProjectFilter'
      responses:
        '200':
          description: The chain.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitChain' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /units/{id}/origins:
    get:
      operationId: getUnitOrigins
      tags: [origins]
      summary: Read where a unit's material came from and where it went.
      parameters:
        - $ref: '#/components/parameters/UnitId'
        - $ref: '#/components/parameters/ProjectFilter'
      responses:
        '200':
          description: The balance, origins and destinations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitOrigins' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /units/{id}/custody.pdf:
    get:
      operationId: getUnitCustodyPdf
      tags: [exports]
      summary: Download a unit's chain-of-custody document.
      parameters:
        - $ref: '#/components/parameters/UnitId'
        - $ref: '#/components/parameters/ProjectFilter'
      responses:
        '200':
          description: The document.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /unit-statuses:
    get:
      operationId: listUnitStatuses
      tags: [units]
      summary: List the units that changed since a cursor.
      description: Successive pages and syncs can repeat a unit; they never skip one.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of units.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitStatusPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }
  /units-in-transit:
    get:
      operationId: listUnitsInTransit
      tags: [units]
      summary: List the units on their way to a destination, longest first.
      description: For supervisors and administrators.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of units.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitList' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }

  /anomalies:
    get:
      operationId: listAnomalies
      tags: [anomalies]
      summary: List anomalies, newest first.
      description: For supervisors and administrators.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - { name: location, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: severity, in: query, schema: { $ref: '#/components/schemas/AnomalySeverity' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AnomalyStatus' } }
        - name: grouped
          in: query
          description: Return one item per kind, device and day.
          schema: { type: boolean }
        - name: group
          in: query
          description: Return only the anomalies with this `groupKey`.
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of anomalies.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnomalyList' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }
  /anomalies/count:
    get:
      operationId: countAnomalies
      tags: [anomalies]
      summary: Count the open anomalies that are not waiting for another device to sync.
      description: For supervisors and administrators.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnomalyCount' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /anomalies/{id}:
    get:
      operationId: getAnomaly
      tags: [anomalies]
      summary: Read an anomaly with its transaction and history.
      description: For supervisors and administrators.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The anomaly.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnomalyDetail' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
    patch:
      operationId: updateAnomaly
      tags: [anomalies]
      summary: Set an anomaly's status, with a comment.
      description: For supervisors and administrators. A blank comment gets 422.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnomalyUpdate' }
      responses:
        '200':
          description: The updated anomaly.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Anomaly' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Unprocessable' }
  /anomaly-groups/{groupKey}:
    patch:
      operationId: updateAnomalyGroup
      tags: [anomalies]
      summary: Set the status of every anomaly of a group, with one comment.
      description: For supervisors and administrators.
      parameters:
        - { name: groupKey, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnomalyUpdate' }
      responses:
        '200':
          description: The number of anomalies that changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnomalyGroupResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/Unprocessable' }

  /dashboard:
    get:
      operationId: getDashboard
      tags: [dashboard]
      summary: Read the four aggregates over a range of local dates.
      description: For supervisors and administrators.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }

  /exports/transactions:
    get:
      operationId: exportTransactions
      tags: [exports]
      summary: Download the transaction list.
      description: For supervisors and administrators. No cell can run as a formula.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - {
            name: format,
            in: query,
            schema: { type: string, enum: [csv, xlsx, epcis], default: csv },
          }
      responses:
        '200':
          description: The file.
          content:
            text/csv: { schema: { type: string } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
            application/ld+json: { schema: { type: object } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }
  /exports/movements:
    get:
      operationId: exportMovements
      tags: [exports]
      summary: Download one row per movement, from dispatch to arrival.
      description: For supervisors and administrators. No cell can run as a formula.
      parameters:
        - $ref: '#/components/parameters/ProjectFilter'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - { name: format, in: query, schema: { type: string, enum: [csv, xlsx], default: csv } }
      responses:
        '200':
          description: The file.
          content:
            text/csv: { schema: { type: string } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '422': { $ref: '#/components/responses/Unprocessable' }

  /events:
    get:
      operationId: subscribeToEvents
      tags: [events]
      summary: Open a WebSocket of change notifications.
      description: >-
        Send the session token in the Authorization header, or offer the subprotocols `lodeline` and
        `bearer.TOKEN`. Each message is a ChangeEvent. When the session ends, the server sends an
        `account` event and closes with code 1008.
      responses:
        '101':
          description: The socket is open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeEvent' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: Valid for 14 days.
    uploadToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: Valid for 90 days, and after the user's deactivation. It only submits records.

  parameters:
    ResourceId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UnitId:
      name: id
      in: path
      required: true
      description: The unit ID, percent-encoded. It may contain `/`.
      schema: { type: string }
    ProjectFilter:
      name: project
      in: query
      description: Defaults to all of the user's projects.
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    From:
      name: from
      in: query
      required: true
      description: First date, in the project's time zone. A range spans at most 10 years.
      schema: { $ref: '#/components/schemas/LocalDate' }
    To:
      name: to
      in: query
      required: true
      description: Last date, inclusive.
      schema: { $ref: '#/components/schemas/LocalDate' }
    DeviceTime:
      name: X-Device-Time
      in: header
      description: The device's current time in RFC 3339. Without it the clock skew is zero.
      schema: { type: string }

  responses:
    BadRequest:
      description: A parameter or the body is malformed (`badRequest`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: The token is missing, expired, revoked or of the wrong kind (`unauthorized`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Forbidden:
      description: The user is deactivated (`inactive`) or their role does not allow this (`forbidden`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: It does not exist, or is outside the caller's access (`notFound`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: The request contradicts what is stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: The request is past a size limit (`tooLarge`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unprocessable:
      description: The content is refused; `code` and `reason` say why.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: Too many attempts (`rateLimited`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: A dependency of the server fails. Try again later.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Id:
      type: string
      format: uuid
      x-go-type: model.ID
      x-go-type-import: { path: lodeline/internal/model }
    OptionalId:
      type: string
      format: uuid
      nullable: true
      x-go-type: model.ID
      x-go-type-import: { path: lodeline/internal/model }
    Decimal:
      type: number
      description: An exact decimal under 1e12.
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    OptionalDecimal:
      type: number
      nullable: true
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    LocalDate: { type: string, format: date, x-go-type: string }
    QuantityUnit: { type: string, enum: [t, m3, kg] }
    Error:
      type: object
      additionalProperties: false
      required: [code, reason]
      properties:
        code: { type: string, description: Stable identifier of the cause. }
        reason: { type: string, description: The cause in English. }

    LoginRequest:
      type: object
      additionalProperties: false
      required: [username, password]
      properties:
        username:
          type: string
          description: '`name@tenant`, case-insensitive. A bare name belongs to the first tenant.'
        password: { type: string }
        deviceName: { type: string, x-go-type-skip-optional-pointer: true }
    User:
      type: object
      additionalProperties: false
      required:
        [id, tenantId, username, displayName, role, active, projectIds, locationIds, memberships]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        tenantId: { $ref: '#/components/schemas/Id' }
        username: { type: string }
        displayName: { type: string }
        role: { type: string, enum: [operator, supervisor, admin] }
        active: { type: boolean }
        projectIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        locationIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
          description: >-
            Empty when the user has all locations of every project, and also when they have none at
            all. `memberships` tells the two apart.
        memberships: { type: array, items: { $ref: '#/components/schemas/Membership' } }
    Membership:
      type: object
      additionalProperties: false
      required: [projectId, hasAllLocations, locationIds]
      properties:
        projectId: { $ref: '#/components/schemas/Id' }
        hasAllLocations: { type: boolean }
        locationIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    LoginResponse:
      type: object
      additionalProperties: false
      required: [token, uploadToken, user, configurations, deviceNumber, serverTime]
      properties:
        token: { type: string }
        uploadToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
        configurations: { type: array, items: { $ref: '#/components/schemas/Configuration' } }
        deviceNumber:
          type: integer
          description: Unique in the tenant. A new unit ID is `idPrefix + deviceNumber + "-" + counter`.
        serverTime: { type: string, format: date-time }
    ConfigResponse:
      type: object
      additionalProperties: false
      required: [token, uploadToken, user, projects, deviceNumber, serverTime]
      properties:
        token: { type: string }
        uploadToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
        projects: { type: array, items: { $ref: '#/components/schemas/Project' } }
        deviceNumber: { type: integer }
        serverTime: { type: string, format: date-time }
        project: { $ref: '#/components/schemas/Project' }
        statuses:
          type: array
          items: { $ref: '#/components/schemas/StatusLabel' }
          x-go-type-skip-optional-pointer: true
        locations: { type: array, items: { $ref: '#/components/schemas/Location' } }
        unitTypes: { type: array, items: { $ref: '#/components/schemas/UnitType' } }
        txTypes: { type: array, items: { $ref: '#/components/schemas/TxType' } }
        rules: { type: array, items: { $ref: '#/components/schemas/Rule' } }

    Configuration:
      x-go-type: model.Configuration
      type: object
      additionalProperties: false
      required: [project, locations, unitTypes, txTypes, rules]
      properties:
        project: { $ref: '#/components/schemas/Project' }
        statuses: { type: array, items: { $ref: '#/components/schemas/StatusLabel' } }
        locations: { type: array, items: { $ref: '#/components/schemas/Location' } }
        unitTypes: { type: array, items: { $ref: '#/components/schemas/UnitType' } }
        txTypes: { type: array, items: { $ref: '#/components/schemas/TxType' } }
        rules: { type: array, items: { $ref: '#/components/schemas/Rule' } }
    Project:
      x-go-type: model.Project
      type: object
      additionalProperties: false
      required: [id, name, materialKind, timeZone, active, configVersion]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        materialKind: { type: string }
        timeZone: { type: string, description: IANA name. }
        active: { type: boolean }
        configVersion: { type: integer }
        allowCorrections: { type: boolean }
        overrideReasons: { type: array, items: { type: string } }
    StatusLabel:
      x-go-type: model.StatusLabel
      type: object
      additionalProperties: false
      required: [key, label]
      properties:
        key: { type: string }
        label: { type: string }
    Location:
      x-go-type: model.Location
      type: object
      additionalProperties: false
      required: [id, name, kind, lat, lng, radiusM, allowedTxTypeIds, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { type: string, enum: [extraction, transfer, treatment, disposal] }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        radiusM: { type: integer }
        allowedTxTypeIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        active: { type: boolean }
    UnitType:
      x-go-type: model.UnitType
      type: object
      additionalProperties: false
      required: [id, name, idPattern, quantityUnit]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        idPattern:
          { type: string, description: 'RE2, matched against the whole ID, case-insensitively.' }
        quantityUnit: { $ref: '#/components/schemas/QuantityUnit' }
        idPrefix: { type: string }
        isStockpile: { type: boolean }
    TxType:
      x-go-type: model.TxType
      type: object
      additionalProperties: false
      required: [id, code, name, kind, nextStatus, photoMin, requiresGps, active, fields]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        name: { type: string }
        kind:
          {
            type: string,
            enum: [dispatch, receive, measure, terminal, other, reject, merge, split],
          }
        nextStatus: { type: string, description: Empty leaves the status unchanged. }
        photoMin: { type: integer, minimum: 0, maximum: 5 }
        requiresGps: { type: boolean }
        active: { type: boolean }
        quantityField: { type: string }
        deductionFields: { type: array, items: { type: string } }
        destinationMode: { type: string, enum: [optional, required] }
        offersTicket: { type: boolean }
        fields: { type: array, items: { $ref: '#/components/schemas/FieldDefinition' } }
    FieldDefinition:
      type: object
      additionalProperties: false
      required: [key, label, kind, required]
      properties:
        key: { type: string }
        label: { type: string }
        kind: { type: string, enum: [number, text, list, bool, signature] }
        required: { type: boolean }
        options: { type: array, items: { type: string } }
        min: { $ref: '#/components/schemas/Decimal' }
        max: { $ref: '#/components/schemas/Decimal' }
        retainValue: { type: boolean }
    Rule:
      x-go-type: model.Rule
      type: object
      additionalProperties: false
      required: [id, kind, severity, message]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        txTypeId: { $ref: '#/components/schemas/OptionalId' }
        kind:
          type: string
          enum:
            [
              requiredPrior,
              forbiddenPrior,
              maxValue,
              minValue,
              geofence,
              maxGapHours,
              duplicateWithinMinutes,
              destinationMatch,
              maxQuantityDifference,
            ]
        params: { $ref: '#/components/schemas/RuleParams' }
        severity: { type: string, enum: [block, warn] }
        message: { type: string }
        allowOverride: { type: boolean }
    RuleParams:
      type: object
      additionalProperties: false
      properties:
        statuses: { type: array, items: { type: string } }
        fieldKey: { type: string }
        limitValue: { $ref: '#/components/schemas/Decimal' }
        windowMinutes: { $ref: '#/components/schemas/Decimal' }
        maxHours: { $ref: '#/components/schemas/Decimal' }
        maxPercent: { $ref: '#/components/schemas/Decimal' }

    PhotoReceipt:
      type: object
      additionalProperties: false
      required: [remoteHandle]
      properties:
        remoteHandle: { type: string, description: The path that serves the photo. }

    Values:
      type: object
      description: >-
        Field values by key. A number has at most 3 fraction digits and a text at most 2,000
        characters. A blank field is absent.
      additionalProperties:
        oneOf:
          [
            { type: number },
            { type: string },
            { type: boolean },
            { $ref: '#/components/schemas/Signature' },
          ]
      x-go-type: json.RawMessage
    Signature:
      type: object
      additionalProperties: false
      required: [signerName, strokes]
      properties:
        signerName: { type: string }
        strokes:
          type: array
          description: Each stroke is x, y, x, y and so on in a 1000 by 400 box; at most 2,000 points in all.
          items: { type: array, items: { type: integer } }
    PostedTransaction:
      x-go-type: json.RawMessage
      type: object
      required:
        [id, projectId, configVersion, locationId, unitId, unitTypeId, txTypeId, values, capturedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        projectId: { $ref: '#/components/schemas/Id' }
        configVersion: { type: integer }
        locationId: { $ref: '#/components/schemas/Id' }
        unitId: { type: string }
        unitTypeId: { $ref: '#/components/schemas/Id' }
        txTypeId: { $ref: '#/components/schemas/Id' }
        values: { $ref: '#/components/schemas/Values' }
        capturedAt:
          { type: string, format: date-time, description: Device time with its UTC offset. }
        batchId: { $ref: '#/components/schemas/OptionalId' }
        previousTransactionId: { $ref: '#/components/schemas/OptionalId' }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        gpsAccuracyM: { type: number, format: double, nullable: true }
        gpsMocked: { type: boolean }
        photoIds: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/Id' } }
        ruleWarnings: { type: array, items: { type: string } }
        destinationLocationId: { $ref: '#/components/schemas/OptionalId' }
        stockpileUnitId: { type: string, nullable: true }
        overrideReason: { type: string, nullable: true }
        originalTransactionId:
          description: >-
            On an edit of a failed transaction, the id of its first version, also after several
            edits. The server accepts one of an original and its author's edits, and answers the
            others with `alreadyRecorded`.
          allOf: [{ $ref: '#/components/schemas/OptionalId' }]
    TransactionBatch:
      type: object
      additionalProperties: false
      required: [transactions]
      properties:
        transactions:
          { type: array, maxItems: 200, items: { $ref: '#/components/schemas/PostedTransaction' } }
    TransactionResult:
      type: object
      additionalProperties: false
      required: [id, status, anomalies]
      properties:
        id: { type: string, description: Empty if the payload has no readable id. }
        status: { type: string, enum: [sent, failed] }
        anomalies: { type: array, items: { $ref: '#/components/schemas/Anomaly' } }
        code: { type: string, x-go-type-skip-optional-pointer: true }
        reason: { type: string, x-go-type-skip-optional-pointer: true }
    TransactionBatchResponse:
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/TransactionResult' } }
    MissingTransactionsRequest:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
    MissingTransactionsResponse:
      type: object
      additionalProperties: false
      required: [missingIds]
      properties:
        missingIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    Transaction:
      x-go-type: model.TransactionDetail
      type: object
      additionalProperties: false
      required:
        [
          id,
          projectId,
          configVersion,
          locationId,
          unitId,
          unitTypeId,
          txTypeId,
          values,
          capturedAt,
          effectiveAt,
          receivedAt,
          userId,
          userName,
          photoIds,
          isLateEntry,
          isVoided,
          corrections,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        projectId: { $ref: '#/components/schemas/Id' }
        configVersion: { type: integer }
        locationId: { $ref: '#/components/schemas/Id' }
        unitId: { type: string }
        unitTypeId: { $ref: '#/components/schemas/Id' }
        txTypeId: { $ref: '#/components/schemas/Id' }
        values: { $ref: '#/components/schemas/Values' }
        originalValues: { $ref: '#/components/schemas/Values' }
        capturedAt: { type: string, format: date-time }
        effectiveAt:
          { type: string, format: date-time, description: The capture time on the server's clock. }
        receivedAt: { type: string, format: date-time }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        batchId: { $ref: '#/components/schemas/OptionalId' }
        previousTransactionId: { $ref: '#/components/schemas/OptionalId' }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        gpsAccuracyM: { type: number, format: double, nullable: true }
        gpsMocked: { type: boolean }
        photoIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        ruleWarnings: { type: array, items: { type: string } }
        destinationLocationId: { $ref: '#/components/schemas/OptionalId' }
        stockpileUnitId: { type: string, nullable: true }
        overrideReason: { type: string, nullable: true }
        quantity: { $ref: '#/components/schemas/OptionalDecimal' }
        quantityUnit: { $ref: '#/components/schemas/QuantityUnit' }
        isLateEntry: { type: boolean }
        isVoided: { type: boolean }
        corrections: { type: array, items: { $ref: '#/components/schemas/Correction' } }
    CorrectionKind: { type: string, enum: [amend, void] }
    CorrectionRequest:
      type: object
      additionalProperties: false
      required: [id, kind, reason]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        values: { $ref: '#/components/schemas/Values' }
        reason: { type: string, maxLength: 2000 }
    Correction:
      type: object
      additionalProperties: false
      required: [id, transactionId, kind, reason, userId, userName, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        transactionId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/CorrectionKind' }
        values: { $ref: '#/components/schemas/Values' }
        reason: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
        userName: { type: string }
        createdAt: { type: string, format: date-time }

    Unit:
      x-go-type: model.Unit
      type: object
      additionalProperties: false
      required: [id, projectId, unitTypeId, status]
      properties:
        id: { type: string }
        projectId: { $ref: '#/components/schemas/Id' }
        unitTypeId: { $ref: '#/components/schemas/Id' }
        status: { type: string }
        statusSince: { type: string, format: date-time, nullable: true }
        lastLocationId: { $ref: '#/components/schemas/OptionalId' }
        lastTxAt: { type: string, format: date-time, nullable: true }
        lastTransactionId: { $ref: '#/components/schemas/OptionalId' }
        lastTxTypeId: { $ref: '#/components/schemas/OptionalId' }
        dispatchedAt: { type: string, format: date-time, description: Set while in transit. }
        originLocationId: { $ref: '#/components/schemas/OptionalId' }
        destinationLocationId: { $ref: '#/components/schemas/OptionalId' }
        dispatchedQuantity: { $ref: '#/components/schemas/OptionalDecimal' }
        dispatchDestinationId: { $ref: '#/components/schemas/OptionalId' }
        balance: { $ref: '#/components/schemas/OptionalDecimal' }
    UnitList:
      x-go-type: model.Page[model.Unit]
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        nextCursor: { type: string, nullable: true }
    UnitStatusPage:
      x-go-type: model.UnitChanges
      type: object
      additionalProperties: false
      required: [items, nextCursor, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        nextCursor: { type: string, description: Always present; resume from it at the next sync. }
        hasMore: { type: boolean }
    UnitChain:
      x-go-type: model.Chain
      type: object
      additionalProperties: false
      required: [unit, transactions, anomalies]
      properties:
        unit: { $ref: '#/components/schemas/Unit' }
        transactions: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        anomalies: { type: array, items: { $ref: '#/components/schemas/Anomaly' } }
    UnitOrigins:
      x-go-type: model.Provenance
      type: object
      additionalProperties: false
      required: [quantityUnit, origins, destinations]
      properties:
        balance: { $ref: '#/components/schemas/OptionalDecimal' }
        quantityUnit: { $ref: '#/components/schemas/QuantityUnit' }
        origins: { type: array, items: { $ref: '#/components/schemas/Origin' } }
        destinations: { type: array, items: { $ref: '#/components/schemas/Destination' } }
    Origin:
      description: A share of the material. A null `locationId` is an unknown origin.
      type: object
      additionalProperties: false
      required: [locationId, quantity, percent]
      properties:
        locationId: { $ref: '#/components/schemas/OptionalId' }
        quantity: { $ref: '#/components/schemas/Decimal' }
        percent: { $ref: '#/components/schemas/Decimal' }
    Destination:
      type: object
      additionalProperties: false
      required: [unitId, status, quantity]
      properties:
        unitId: { type: string }
        locationId: { $ref: '#/components/schemas/OptionalId' }
        status: { type: string }
        quantity: { $ref: '#/components/schemas/Decimal' }

    AnomalySeverity: { type: string, enum: [warn, serverFlag] }
    AnomalyStatus: { type: string, enum: [open, acknowledged, resolved] }
    Anomaly:
      x-go-type: model.Anomaly
      type: object
      additionalProperties: false
      required:
        [
          id,
          transactionId,
          ruleId,
          unitId,
          severity,
          status,
          updatedAt,
          projectId,
          locationId,
          kind,
          measurement,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        transactionId: { $ref: '#/components/schemas/Id' }
        ruleId: { $ref: '#/components/schemas/OptionalId' }
        unitId: { type: string }
        severity: { $ref: '#/components/schemas/AnomalySeverity' }
        status: { $ref: '#/components/schemas/AnomalyStatus' }
        comment: { type: string, nullable: true }
        updatedBy: { $ref: '#/components/schemas/OptionalId' }
        updatedAt: { type: string, format: date-time }
        projectId: { $ref: '#/components/schemas/Id' }
        locationId: { $ref: '#/components/schemas/Id' }
        txTypeId: { $ref: '#/components/schemas/Id' }
        kind:
          type: string
          description: >-
            A rule kind, or with a null `ruleId` one of `clockSkew`, `gpsMissing`, `gpsInaccurate`,
            `gpsMocked`, `receivedAfterDeactivation`, `locationNotAssigned` and `stockpileOverdrawn`.
        message: { type: string, nullable: true, description: The rule's own message. }
        measurement: { $ref: '#/components/schemas/Measurement' }
        occurredAt: { type: string, format: date-time }
        openedAt: { type: string, format: date-time }
        isCleared:
          { type: boolean, description: It no longer holds; `status` then reads as resolved. }
        isWaitingForSync:
          { type: boolean, description: Its transaction's predecessor has not arrived yet. }
        overrideReason: { type: string, nullable: true }
        groupKey: { type: string }
        groupCount: { type: integer }
    Measurement:
      description: What was measured. The members depend on the anomaly's kind.
      type: object
      additionalProperties: false
      properties:
        priorStatus: { type: string }
        fieldKey: { type: string }
        value: { $ref: '#/components/schemas/Decimal' }
        limitValue: { $ref: '#/components/schemas/Decimal' }
        distanceM: { $ref: '#/components/schemas/Decimal' }
        radiusM: { $ref: '#/components/schemas/Decimal' }
        minutes: { $ref: '#/components/schemas/Decimal' }
        hours: { $ref: '#/components/schemas/Decimal' }
        maxHours: { $ref: '#/components/schemas/Decimal' }
        hasArrived: { type: boolean }
        destinationLocationId: { $ref: '#/components/schemas/OptionalId' }
        expectedLocationId: { $ref: '#/components/schemas/OptionalId' }
        dispatchedQuantity: { $ref: '#/components/schemas/Decimal' }
        receivedQuantity: { $ref: '#/components/schemas/Decimal' }
        percent: { $ref: '#/components/schemas/Decimal' }
        quantityUnit: { $ref: '#/components/schemas/QuantityUnit' }
        skewSeconds: { type: integer, description: Server time minus device time. }
        accuracyM: { $ref: '#/components/schemas/Decimal' }
        stockpileUnitId: { type: string }
        excessQuantity: { $ref: '#/components/schemas/Decimal' }
    AnomalyList:
      x-go-type: model.Page[model.Anomaly]
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Anomaly' } }
        nextCursor: { type: string, nullable: true }
    AnomalyCount:
      type: object
      additionalProperties: false
      required: [openCount]
      properties:
        openCount: { type: integer }
    AnomalyDetail:
      x-go-type: model.AnomalyDetail
      type: object
      additionalProperties: false
      required: [anomaly, transaction, history]
      properties:
        anomaly: { $ref: '#/components/schemas/Anomaly' }
        transaction: { $ref: '#/components/schemas/Transaction' }
        history: { type: array, items: { $ref: '#/components/schemas/AnomalyHistoryEntry' } }
        destinationLastSyncAt: { type: string, format: date-time, nullable: true }
    AnomalyHistoryEntry:
      description: One change of an anomaly, oldest first. The server's own changes have no user.
      type: object
      additionalProperties: false
      required: [action, createdAt]
      properties:
        action: { type: string, enum: [opened, cleared, reopened, acknowledged, resolved] }
        comment: { type: string, nullable: true }
        userId: { $ref: '#/components/schemas/OptionalId' }
        userName: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    AnomalyUpdate:
      x-go-type: model.AnomalyReview
      type: object
      additionalProperties: false
      required: [status, comment]
      properties:
        status: { type: string, enum: [acknowledged, resolved] }
        comment: { type: string, maxLength: 2000 }
    AnomalyGroupResult:
      type: object
      additionalProperties: false
      required: [updatedCount]
      properties:
        updatedCount: { type: integer }

    Dashboard:
      x-go-type: model.Dashboard
      type: object
      additionalProperties: false
      required: [unitsByStatus, transactionsPerDay, anomaliesByRule, quantityByLocation]
      properties:
        unitsByStatus: { type: array, items: { $ref: '#/components/schemas/StatusCount' } }
        transactionsPerDay: { type: array, items: { $ref: '#/components/schemas/DayCount' } }
        anomaliesByRule: { type: array, items: { $ref: '#/components/schemas/RuleCount' } }
        quantityByLocation:
          { type: array, items: { $ref: '#/components/schemas/LocationQuantity' } }
    StatusCount:
      type: object
      additionalProperties: false
      required: [status, unitCount]
      properties:
        status: { type: string }
        unitCount: { type: integer }
    DayCount:
      type: object
      additionalProperties: false
      required: [date, transactionCount]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        transactionCount: { type: integer }
    RuleCount:
      type: object
      additionalProperties: false
      required: [ruleId, kind, anomalyCount]
      properties:
        ruleId: { $ref: '#/components/schemas/OptionalId' }
        kind: { type: string }
        anomalyCount: { type: integer }
    LocationQuantity:
      description: The total of one transaction type at one location. Types are never added together.
      type: object
      additionalProperties: false
      required: [locationId, txTypeId, quantityUnit, quantity]
      properties:
        locationId: { $ref: '#/components/schemas/Id' }
        txTypeId: { $ref: '#/components/schemas/Id' }
        quantityUnit: { $ref: '#/components/schemas/QuantityUnit' }
        quantity: { $ref: '#/components/schemas/Decimal' }

    ChangeEvent:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [transactions, anomalies, configuration, account] }
        projectId: { $ref: '#/components/schemas/Id' }
