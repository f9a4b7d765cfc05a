openapi: 3.0.3
info:
  title: Daystack API
  version: 1.0.0
  description: Sign-in, shared trips, invites and images.
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: updateAccount
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteAccount
      description: Erase the account, its memberships, and the trips that it owns
        with their images.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: logOut
      description: Blacklist the refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Issue an access token. The refresh token stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/request-code:
    post:
      operationId: requestCode
      description: Mail a sign-in code. The response is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a sign-in code for tokens. The first sign-in creates the
        account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Report that the process is alive, without contacting PostgreSQL
        or Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /invites/{code}:
    get:
      operationId: previewInvite
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invites/{code}/join:
    post:
      operationId: joinTrip
      description: Join the invite's trip as an editor. Joining twice changes nothing.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinResponse'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips:
    get:
      operationId: listTrips
      description: List the caller's trips, including the deleted trips that they
        own.
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TripSummary'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: shareTrip
      description: Create a shared trip. Its owner can repeat the request, which changes
        nothing.
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}:
    delete:
      operationId: eraseTrip
      description: Erase a soft-deleted trip before its 30 days end.
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}/changes:
    get:
      operationId: pullChanges
      description: Return what changed after `since`. `trip` and `members` are null
        if nothing did.
      parameters:
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
        description: The `revision` of the previous pull.
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: pushChanges
      description: Merge a batch of changes, and return one result per change in the
        same order.
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}/invites:
    get:
      operationId: listInvites
      description: List the active invites, newest first.
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: createInvite
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}/invites/{code}:
    delete:
      operationId: revokeInvite
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}/media/{block_id}:
    put:
      operationId: uploadImage
      description: Store a JPEG. The block need not exist yet, and any block of the
        trip may use it.
      parameters:
      - in: path
        name: block_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}/media/{digest}.jpg:
    get:
      operationId: downloadImage
      description: Return the image at a block's `remotePath`.
      parameters:
      - in: path
        name: digest
        schema:
          type: string
        required: true
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /trips/{trip_id}/members/{user_id}:
    delete:
      operationId: removeMember
      description: Leave the trip, or as its owner remove an editor and revoke the
        open invites.
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AccessToken:
      type: object
      properties:
        accessToken:
          type: string
      required:
      - accessToken
    Block:
      oneOf:
      - $ref: '#/components/schemas/TextBlock'
      - $ref: '#/components/schemas/ChecklistBlock'
      - $ref: '#/components/schemas/LocationBlock'
      - $ref: '#/components/schemas/LinkBlock'
      - $ref: '#/components/schemas/TimeBlock'
      - $ref: '#/components/schemas/PhoneBlock'
      - $ref: '#/components/schemas/ImageBlock'
      discriminator:
        propertyName: kind
        mapping:
          text: '#/components/schemas/TextBlock'
          checklist: '#/components/schemas/ChecklistBlock'
          location: '#/components/schemas/LocationBlock'
          link: '#/components/schemas/LinkBlock'
          time: '#/components/schemas/TimeBlock'
          phone: '#/components/schemas/PhoneBlock'
          image: '#/components/schemas/ImageBlock'
    BlockChangeRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/BlockRequest'
        type:
          enum:
          - block
          type: string
      required:
      - record
      - type
    BlockRequest:
      oneOf:
      - $ref: '#/components/schemas/TextBlockRequest'
      - $ref: '#/components/schemas/ChecklistBlockRequest'
      - $ref: '#/components/schemas/LocationBlockRequest'
      - $ref: '#/components/schemas/LinkBlockRequest'
      - $ref: '#/components/schemas/TimeBlockRequest'
      - $ref: '#/components/schemas/PhoneBlockRequest'
      - $ref: '#/components/schemas/ImageBlockRequest'
      discriminator:
        propertyName: kind
        mapping:
          text: '#/components/schemas/TextBlockRequest'
          checklist: '#/components/schemas/ChecklistBlockRequest'
          location: '#/components/schemas/LocationBlockRequest'
          link: '#/components/schemas/LinkBlockRequest'
          time: '#/components/schemas/TimeBlockRequest'
          phone: '#/components/schemas/PhoneBlockRequest'
          image: '#/components/schemas/ImageBlockRequest'
    ChangeRequest:
      oneOf:
      - $ref: '#/components/schemas/TripChangeRequest'
      - $ref: '#/components/schemas/DayChangeRequest'
      - $ref: '#/components/schemas/BlockChangeRequest'
      - $ref: '#/components/schemas/TombstoneChangeRequest'
      discriminator:
        propertyName: type
        mapping:
          trip: '#/components/schemas/TripChangeRequest'
          day: '#/components/schemas/DayChangeRequest'
          block: '#/components/schemas/BlockChangeRequest'
          tombstone: '#/components/schemas/TombstoneChangeRequest'
    ChangeResult:
      type: object
      properties:
        id:
          type: string
        status:
          enum:
          - 200
          - 400
          - 403
          - 404
          type: integer
        code:
          type: string
        detail:
          type: string
      required:
      - id
      - status
    ChecklistBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - checklist
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/ChecklistPayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    ChecklistBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - checklist
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/ChecklistPayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    ChecklistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 200
        done:
          type: boolean
        doneUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - text
      - done
      - doneUpdatedAt
    ChecklistItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 200
        done:
          type: boolean
        doneUpdatedAt:
          type: string
          format: date-time
      required:
      - done
      - doneUpdatedAt
      - id
      - text
    ChecklistPayload:
      type: object
      properties:
        title:
          type: string
          nullable: true
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          maxItems: 100
      required:
      - title
      - items
    ChecklistPayloadRequest:
      type: object
      properties:
        title:
          type: string
          nullable: true
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemRequest'
          maxItems: 100
      required:
      - items
    Day:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 60
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        updatedAt:
          type: string
          format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - date
      - label
      - sortIndex
      - updatedAt
      - positionUpdatedAt
    DayChangeRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/DayRequest'
        type:
          enum:
          - day
          type: string
      required:
      - record
      - type
    DayRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        date:
          type: string
          format: date
          nullable: true
        label:
          type: string
          maxLength: 60
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        updatedAt:
          type: string
          format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - label
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
          description: A sentence that can be displayed to the user.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    ImageBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - image
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/ImagePayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    ImageBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - image
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/ImagePayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    ImagePayload:
      type: object
      properties:
        remotePath:
          type: string
          nullable: true
          maxLength: 200
          pattern: ^/trips/[0-9a-f-]{36}/media/[0-9a-f]{64}\.jpg$
        width:
          type: integer
          maximum: 65535
          minimum: 1
        height:
          type: integer
          maximum: 65535
          minimum: 1
        caption:
          type: string
          nullable: true
          maxLength: 300
      required:
      - remotePath
      - width
      - height
      - caption
    ImagePayloadRequest:
      type: object
      properties:
        remotePath:
          type: string
          nullable: true
          minLength: 1
          maxLength: 200
          pattern: ^/trips/[0-9a-f-]{36}/media/[0-9a-f]{64}\.jpg$
        width:
          type: integer
          maximum: 65535
          minimum: 1
        height:
          type: integer
          maximum: 65535
          minimum: 1
        caption:
          type: string
          nullable: true
          maxLength: 300
      required:
      - height
      - width
    Invite:
      type: object
      properties:
        code:
          type: string
        url:
          type: string
          readOnly: true
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - url
      - expiresAt
    InvitePreview:
      type: object
      properties:
        tripTitle:
          type: string
        coverEmoji:
          type: string
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        memberCount:
          type: integer
        isMember:
          type: boolean
      required:
      - tripTitle
      - coverEmoji
      - startDate
      - endDate
      - memberCount
      - isMember
    JoinResponse:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
      required:
      - tripId
    LinkBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - link
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/LinkPayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    LinkBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - link
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/LinkPayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    LinkPayload:
      type: object
      properties:
        url:
          type: string
          maxLength: 4000
          pattern: ^[Hh][Tt][Tt][Pp][Ss]?://[^ \t\r\n]+$
        title:
          type: string
          nullable: true
          maxLength: 120
      required:
      - url
      - title
    LinkPayloadRequest:
      type: object
      properties:
        url:
          type: string
          minLength: 1
          maxLength: 4000
          pattern: ^[Hh][Tt][Tt][Pp][Ss]?://[^ \t\r\n]+$
        title:
          type: string
          nullable: true
          maxLength: 120
      required:
      - url
    LocationBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - location
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/LocationPayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    LocationBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - location
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/LocationPayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    LocationPayload:
      type: object
      properties:
        name:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          nullable: true
          maxLength: 300
        note:
          type: string
          nullable: true
          maxLength: 1000
      required:
      - name
      - lat
      - lng
      - address
      - note
    LocationPayloadRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          nullable: true
          maxLength: 300
        note:
          type: string
          nullable: true
          maxLength: 1000
      required:
      - lat
      - lng
      - name
    Member:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - editor
          type: string
        displayName:
          type: string
        joinedAt:
          type: string
          format: date-time
      required:
      - tripId
      - userId
      - role
      - displayName
      - joinedAt
    PhoneBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - phone
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/PhonePayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    PhoneBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - phone
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/PhonePayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    PhonePayload:
      type: object
      properties:
        number:
          type: string
          maxLength: 60
          pattern: ^[ +()-]*([0-9][ +()-]*){4,20}$
        label:
          type: string
          nullable: true
          maxLength: 120
      required:
      - number
      - label
    PhonePayloadRequest:
      type: object
      properties:
        number:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[ +()-]*([0-9][ +()-]*){4,20}$
        label:
          type: string
          nullable: true
          maxLength: 120
      required:
      - number
    PullResponse:
      type: object
      properties:
        revision:
          type: integer
        trip:
          allOf:
          - $ref: '#/components/schemas/Trip'
          nullable: true
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
          nullable: true
        days:
          type: array
          items:
            $ref: '#/components/schemas/Day'
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
      required:
      - revision
      - trip
      - members
      - days
      - blocks
      - tombstones
    PushRequest:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
          maxItems: 500
      required:
      - changes
    PushResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
      required:
      - results
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
      required:
      - email
    TextBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/TextPayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    TextBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/TextPayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    TextPayload:
      type: object
      properties:
        body:
          type: string
          maxLength: 5000
      required:
      - body
    TextPayloadRequest:
      type: object
      properties:
        body:
          type: string
          maxLength: 5000
      required:
      - body
    TimeBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - time
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/TimePayload'
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - tripId
      - dayId
      - kind
      - sortIndex
      - pinned
      - payload
      - updatedAt
      - updatedBy
      - deviceId
      - versionVector
      - positionUpdatedAt
      - dayIdUpdatedAt
      - pinUpdatedAt
    TimeBlockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        dayId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - time
          type: string
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        pinned:
          type: boolean
        payload:
          $ref: '#/components/schemas/TimePayloadRequest'
        updatedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          maxLength: 64
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
        positionUpdatedAt:
          type: string
          format: date-time
        dayIdUpdatedAt:
          type: string
          format: date-time
        pinUpdatedAt:
          type: string
          format: date-time
      required:
      - dayIdUpdatedAt
      - deviceId
      - id
      - kind
      - payload
      - pinUpdatedAt
      - pinned
      - positionUpdatedAt
      - sortIndex
      - tripId
      - updatedAt
      - versionVector
    TimePayload:
      type: object
      properties:
        start:
          type: string
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          nullable: true
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        text:
          type: string
          maxLength: 300
      required:
      - start
      - end
      - text
    TimePayloadRequest:
      type: object
      properties:
        start:
          type: string
          minLength: 1
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          nullable: true
          minLength: 1
          maxLength: 5
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        text:
          type: string
          maxLength: 300
      required:
      - start
      - text
    Tombstone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deletedAt:
          type: string
          format: date-time
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
      required:
      - id
      - deletedAt
      - versionVector
    TombstoneChangeRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/TombstoneRequest'
        type:
          enum:
          - tombstone
          type: string
      required:
      - record
      - type
    TombstoneRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deletedAt:
          type: string
          format: date-time
        versionVector:
          type: object
          additionalProperties:
            type: string
            format: date-time
      required:
      - deletedAt
      - id
      - versionVector
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        coverEmoji:
          type: string
          nullable: true
          maxLength: 16
        ownerId:
          type: string
          format: uuid
          readOnly: true
        isShared:
          type: boolean
          description: 'Always true: private trips never reach the server.'
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        datesUpdatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        deletionUpdatedAt:
          type: string
          format: date-time
      required:
      - id
      - title
      - startDate
      - endDate
      - coverEmoji
      - ownerId
      - isShared
      - createdAt
      - updatedAt
      - datesUpdatedAt
      - deletedAt
      - deletionUpdatedAt
    TripChangeRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/TripRequest'
        type:
          enum:
          - trip
          type: string
      required:
      - record
      - type
    TripRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 80
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        coverEmoji:
          type: string
          nullable: true
          maxLength: 16
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        datesUpdatedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
          nullable: true
        deletionUpdatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - datesUpdatedAt
      - deletionUpdatedAt
      - id
      - title
      - updatedAt
    TripSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
        role:
          enum:
          - owner
          - editor
          type: string
      required:
      - id
      - revision
      - role
    UploadResponse:
      type: object
      properties:
        remotePath:
          type: string
      required:
      - remotePath
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          readOnly: true
        displayName:
          type: string
          maxLength: 40
      required:
      - id
      - email
      - displayName
    UserRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
      required:
      - displayName
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - email
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
