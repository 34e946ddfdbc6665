openapi: 3.0.3
info:
  title: Vialtrail API
  version: 1.0.0
  x-limits:
    maxJsonBodyBytes: 2097152
    maxFileBodyBytes: 10485760
    maxJsonDepth: 16
    maxPhotoSidePx: 2048
    minYear: 1900
    maxYear: 2999
paths:
  /auth/code:
    post:
      operationId: sendCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshSession
      description: The previous token stays valid, so a lost reply signs nobody out.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes every token of the calling device.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /handover/accept:
    post:
      operationId: acceptHandover
      tags:
      - handover
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandoverAcceptanceRequest'
        required: true
      security:
      - handoverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /handover/code:
    post:
      operationId: sendHandoverCode
      description: Emails a one-time code to a recipient of the user's own offer.
      tags:
      - handover
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendHandoverCodeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /handover/receive:
    post:
      operationId: receiveHandover
      tags:
      - handover
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandoverReceiptRequest'
        required: true
      security:
      - handoverToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /handover/verify:
    post:
      operationId: verifyHandoverCode
      description: Returns a ten-minute token for this offer and for its cooler's
        receipt.
      tags:
      - handover
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyHandoverCodeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HandoverSession'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: checkHealth
      description: Answers 503 without PostgreSQL. Sync works without Redis and SMTP.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me:
    get:
      operationId: getCurrentAccount
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentAccount'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/invites:
    get:
      operationId: listReceivedInvitations
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReceivedInvitation'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/invites/{invitation_id}/accept:
    post:
      operationId: acceptInvitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/pin:
    post:
      operationId: confirmPin
      description: Sets the user's first PIN, or checks the existing one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: changePin
      description: Also revokes the tokens of the user's other devices.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangePinRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/pin/reset:
    post:
      operationId: resetPin
      description: Takes a code from `POST /auth/code`, and revokes the tokens of
        other devices.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetPinRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/profile:
    put:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /monitor/{project_id}:
    get:
      operationId: getMonitor
      parameters:
      - in: query
        name: eventId
        schema:
          type: string
          format: uuid
        description: Defaults to the current events.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 30
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - monitor
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Monitor'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs:
    post:
      operationId: createOrganization
      tags:
      - orgs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateOrganizationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}:
    delete:
      operationId: closeOrganization
      description: Closes an organization with no project and no other member, and
        its owner's account.
      parameters:
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orgs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}/devices/{device_id}/revoke:
    post:
      operationId: revokeDevice
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orgs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}/invites:
    post:
      operationId: inviteUser
      description: A repeat for the same email replaces the invitation and sends it
        again.
      parameters:
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orgs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}/invites/{invitation_id}:
    delete:
      operationId: withdrawInvitation
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orgs
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}/members/{user_id}/role:
    put:
      operationId: changeMemberRole
      parameters:
      - in: path
        name: org_id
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
      - orgs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}/members/{user_id}/status:
    put:
      operationId: changeMemberStatus
      parameters:
      - in: path
        name: org_id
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
      - orgs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberStatusRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /orgs/{org_id}/team:
    get:
      operationId: getTeam
      parameters:
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orgs
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos/{photo_id}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: uploadPhoto
      description: Stores the image of an `addPhoto` item that the same user pushed.
        It is repeatable.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /photos/{photo_id}/thumbnail:
    get:
      operationId: getThumbnail
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /projects/{project_id}/archive-subscription:
    put:
      operationId: subscribeToArchive
      description: Whether the caller's pulls include the records of a project while
        it is archived.
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: unsubscribeFromArchive
      description: Whether the caller's pulls include the records of a project while
        it is archived.
      parameters:
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /projects/{project_id}/export:
    get:
      operationId: exportProject
      description: Returns a data file of the project, or of its event `eventId`.
      parameters:
      - in: query
        name: eventId
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          enum:
          - workbook
          - equis
          - wqx
          type: string
          minLength: 1
        required: true
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /projects/{project_id}/location-import:
    post:
      operationId: importLocations
      description: Saves what the preview shows for the same file and options. It
        is repeatable.
      parameters:
      - in: query
        name: casingDiameter
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: casingElevation
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: groundElevation
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: includesUnlocated
        schema:
          type: boolean
      - in: query
        name: lat
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: lengthUnit
        schema:
          enum:
          - ft
          - m
          type: string
          minLength: 1
      - in: query
        name: lon
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: name
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: notes
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: screenBottom
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: screenTop
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: separator
        schema:
          enum:
          - tab
          - semicolon
          - pipe
          - comma
          - space
          type: string
          minLength: 1
      - in: query
        name: sheetIndex
        schema:
          type: integer
          minimum: 0
      - in: query
        name: type
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: wellDepth
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      tags:
      - projects
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /projects/{project_id}/location-import/preview:
    post:
      operationId: previewLocations
      description: Reads the location file in the body, and saves nothing.
      parameters:
      - in: query
        name: casingDiameter
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: casingElevation
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: groundElevation
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: includesUnlocated
        schema:
          type: boolean
      - in: query
        name: lat
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: lengthUnit
        schema:
          enum:
          - ft
          - m
          type: string
          minLength: 1
      - in: query
        name: lon
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: name
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: notes
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: path
        name: project_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: screenBottom
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: screenTop
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: separator
        schema:
          enum:
          - tab
          - semicolon
          - pipe
          - comma
          - space
          type: string
          minLength: 1
      - in: query
        name: sheetIndex
        schema:
          type: integer
          minimum: 0
      - in: query
        name: type
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      - in: query
        name: wellDepth
        schema:
          type: integer
          minimum: -1
        description: The index of the field's column, or -1 for none.
      tags:
      - projects
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/pull:
    get:
      operationId: pullChanges
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        description: Names the phone's database, which owns code blocks.
        required: true
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: The last reply's cursor.
      tags:
      - sync
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullReply'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sync/push:
    post:
      operationId: pushItems
      description: When every item is refused, the status is the first item's. Otherwise
        it is 200.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushReply'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushRefusal'
          description: ''
components:
  schemas:
    AcceptOfferPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - acceptOffer
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/AcceptOfferRequest'
      required:
      - action
      - data
      - schemaVersion
    AcceptOfferRequest:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/TransferEventRequest'
      required:
      - event
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
        hasPin:
          type: boolean
          readOnly: true
      required:
      - displayName
      - email
      - hasPin
      - id
      - labId
      - orgId
      - role
    AddFieldLocationPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - addFieldLocation
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/AddFieldLocationRequest'
      required:
      - action
      - data
      - schemaVersion
    AddFieldLocationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        addedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 120
        shortCode:
          type: string
          minLength: 1
          pattern: ^[A-Z0-9]+$
          maxLength: 8
        type:
          enum:
          - well
          - soil_boring
          - surface_water
          - outfall
          - air
          - other
          type: string
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - addedAt
      - eventId
      - id
      - lat
      - lon
      - name
      - shortCode
      - type
    AddPhotoPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - addPhoto
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/AddPhotoRequest'
      required:
      - action
      - data
      - schemaVersion
    AddPhotoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
          nullable: true
        caption:
          type: string
          maxLength: 2000
        sha256:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
      required:
      - accuracyM
      - caption
      - eventId
      - id
      - isLowAccuracy
      - lat
      - locationId
      - lon
      - sha256
      - takenAt
    AddReadingsPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - addReadings
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/AddReadingsRequest'
      required:
      - action
      - data
      - schemaVersion
    AddReadingsRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        purgeRowId:
          type: string
          format: uuid
          nullable: true
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        values:
          type: array
          items:
            $ref: '#/components/schemas/ReadingValueRequest'
          maxItems: 32
          minItems: 1
      required:
      - accuracyM
      - eventId
      - isLowAccuracy
      - lat
      - locationId
      - lon
      - purgeRowId
      - takenAt
      - values
    AddedPlanLineRequest:
      type: object
      properties:
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        depthTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        depthBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        bottleType:
          type: string
          minLength: 1
          maxLength: 120
        preservative:
          type: string
          maxLength: 120
        analyses:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 30
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        count:
          type: integer
          maximum: 20
          minimum: 1
        instructions:
          type: string
          maxLength: 2000
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        targets:
          type: array
          items:
            $ref: '#/components/schemas/PlanTargetRequest'
          maxItems: 1000
      required:
      - analyses
      - bottleType
      - count
      - depthBottom
      - depthTop
      - holdTimeHours
      - instructions
      - matrix
      - preservative
      - qcType
      - requiresCooling
      - sortIndex
      - targets
    Analysis:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        bottleType:
          type: string
          maxLength: 120
        bottleCount:
          type: integer
          maximum: 20
          minimum: 1
        preservative:
          type: string
          maxLength: 120
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        isDeleted:
          type: boolean
      required:
      - bottleCount
      - bottleType
      - holdTimeHours
      - id
      - isDeleted
      - matrix
      - name
      - preservative
      - requiresCooling
    AnalysisRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        bottleType:
          type: string
          minLength: 1
          maxLength: 120
        bottleCount:
          type: integer
          maximum: 20
          minimum: 1
        preservative:
          type: string
          maxLength: 120
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        isDeleted:
          type: boolean
      required:
      - bottleCount
      - bottleType
      - holdTimeHours
      - id
      - isDeleted
      - matrix
      - name
      - preservative
      - requiresCooling
    CancelEventPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - cancelEvent
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/PlanRecordIdRequest'
      required:
      - action
      - data
      - schemaVersion
    CancelOfferPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - cancelOffer
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CancelOfferRequest'
      required:
      - action
      - data
      - schemaVersion
    CancelOfferRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        cancelledAt:
          type: string
          format: date-time
      required:
      - cancelledAt
      - id
    ChangePinRequest:
      type: object
      properties:
        currentPin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
        newPin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - currentPin
      - newPin
    ClockOffsetDetails:
      type: object
      properties:
        deviceName:
          type: string
        offsetSeconds:
          type: integer
      required:
      - deviceName
      - offsetSeconds
    ClockOffsetReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - clock_offset
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/ClockOffsetDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    CodeBlock:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
        firstSequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        lastSequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - firstSequence
      - lastSequence
      - projectId
    CollectSamplesPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - collectSamples
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CollectSamplesRequest'
      required:
      - action
      - data
      - schemaVersion
    CollectSamplesRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        sets:
          type: array
          items:
            $ref: '#/components/schemas/CollectedSetRequest'
          maxItems: 500
          minItems: 1
        unstableReason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - eventId
      - sets
    CollectedBottleRequest:
      type: object
      properties:
        plannedSampleId:
          type: string
          format: uuid
          nullable: true
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        event:
          $ref: '#/components/schemas/CollectedEventRequest'
      required:
      - event
      - holdTimeHours
      - plannedSampleId
      - requiresCooling
    CollectedDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        code:
          type: string
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        sampleSetName:
          type: string
          maxLength: 200
        locationId:
          type: string
          format: uuid
          nullable: true
        locationName:
          type: string
          nullable: true
          maxLength: 120
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        depthTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        depthBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        bottleType:
          type: string
          maxLength: 120
        preservative:
          type: string
          maxLength: 120
        analyses:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 30
        nonce:
          type: string
          format: uuid
          nullable: true
          description: Random, so that redacted values cannot be found by testing
            the hash.
      required:
      - accuracyM
      - analyses
      - bottleType
      - code
      - depthBottom
      - depthTop
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - locationId
      - locationName
      - matrix
      - nonce
      - preservative
      - qcType
      - sampleSetName
      - schemaVersion
      - toUserName
    CollectedDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        code:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        sampleSetName:
          type: string
          minLength: 1
          maxLength: 200
        locationId:
          type: string
          format: uuid
          nullable: true
        locationName:
          type: string
          nullable: true
          maxLength: 120
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        depthTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        depthBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        bottleType:
          type: string
          maxLength: 120
        preservative:
          type: string
          maxLength: 120
        analyses:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 30
        nonce:
          type: string
          format: uuid
          nullable: true
          description: Random, so that redacted values cannot be found by testing
            the hash.
      required:
      - accuracyM
      - analyses
      - bottleType
      - code
      - depthBottom
      - depthTop
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - locationId
      - locationName
      - matrix
      - nonce
      - preservative
      - qcType
      - sampleSetName
      - schemaVersion
      - toUserName
    CollectedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - collected
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/CollectedDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    CollectedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - collected
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/CollectedDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    CollectedSetRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        parentSetId:
          type: string
          format: uuid
          nullable: true
        isComposite:
          type: boolean
        childSetIds:
          type: array
          items:
            type: string
            format: uuid
          description: The QC sets that were collected before this set, their parent.
          maxItems: 500
        bottles:
          type: array
          items:
            $ref: '#/components/schemas/CollectedBottleRequest'
          maxItems: 500
          minItems: 1
      required:
      - bottles
      - date
      - id
      - isComposite
      - parentSetId
    CollectedTwiceDetails:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        eventName:
          type: string
        locationId:
          type: string
          format: uuid
          nullable: true
        locationName:
          type: string
          nullable: true
        sampleSets:
          type: array
          items:
            $ref: '#/components/schemas/SetReference'
        analyses:
          type: array
          items:
            type: string
        collectorNames:
          type: array
          items:
            type: string
      required:
      - analyses
      - collectorNames
      - eventId
      - eventName
      - locationId
      - locationName
      - sampleSets
    CollectedTwiceReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - collected_twice
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/CollectedTwiceDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    CollectionEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        time:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        isLowAccuracy:
          type: boolean
        userName:
          type: string
        locationName:
          type: string
          nullable: true
        kind:
          enum:
          - collection
          type: string
        sampleSetId:
          type: string
          format: uuid
        sampleSetName:
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        codes:
          type: array
          items:
            type: string
        voidedCount:
          type: integer
        analyses:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - accuracyM
      - analyses
      - codes
      - id
      - isLowAccuracy
      - kind
      - lat
      - locationName
      - lon
      - qcType
      - sampleSetId
      - sampleSetName
      - time
      - userName
      - voidedCount
    Cooler:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        labId:
          type: string
          format: uuid
        createdBy:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        codeOnlyBottles:
          type: array
          items:
            type: string
            title: Code only bottles
            maxLength: 32
        status:
          enum:
          - open
          - sealed
          - in_transit
          - received
          type: string
        custodianId:
          type: string
          format: uuid
          nullable: true
        sealCode:
          type: string
          nullable: true
          maxLength: 32
        packTempC:
          type: number
          format: double
          nullable: true
        sampleIds:
          type: array
          items:
            type: string
            format: uuid
            title: Sample ids
        bottleCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        receivedAt:
          type: string
          format: date-time
          nullable: true
        verificationResult:
          enum:
          - valid
          - incomplete
          - invalid
          type: string
      required:
      - bottleCount
      - codeOnlyBottles
      - createdAt
      - createdBy
      - custodianId
      - id
      - labId
      - name
      - packTempC
      - projectId
      - receivedAt
      - sampleIds
      - sealCode
      - status
      - verificationResult
    CoolerEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        time:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        isLowAccuracy:
          type: boolean
        kind:
          enum:
          - cooler
          type: string
        type:
          enum:
          - sealed
          - shipped
          - relinquished_received
          - lab_received
          - rejected
          type: string
        coolerId:
          type: string
          format: uuid
        coolerName:
          type: string
        fromUserName:
          type: string
          nullable: true
        toUserName:
          type: string
          nullable: true
      required:
      - accuracyM
      - coolerId
      - coolerName
      - fromUserName
      - id
      - isLowAccuracy
      - kind
      - lat
      - lon
      - time
      - toUserName
      - type
    Coordinates:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    CorrectSampleTimesPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - correctSampleTimes
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CorrectSampleTimesRequest'
      required:
      - action
      - data
      - schemaVersion
    CorrectSampleTimesRequest:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/CorrectedEventRequest'
          maxItems: 500
          minItems: 1
      required:
      - events
    CorrectedDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        correctedEventId:
          type: string
          format: uuid
        field:
          enum:
          - collectedAt
          type: string
        oldValue:
          type: string
          format: date-time
        newValue:
          type: string
          format: date-time
      required:
      - accuracyM
      - correctedEventId
      - field
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - newValue
      - oldValue
      - schemaVersion
      - toUserName
    CorrectedDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        correctedEventId:
          type: string
          format: uuid
        field:
          enum:
          - collectedAt
          type: string
        oldValue:
          type: string
          format: date-time
        newValue:
          type: string
          format: date-time
      required:
      - accuracyM
      - correctedEventId
      - field
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - newValue
      - oldValue
      - schemaVersion
      - toUserName
    CorrectedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - corrected
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/CorrectedDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    CorrectedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - corrected
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/CorrectedDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    CreateAnalysisPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - createAnalysis
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/AnalysisRequest'
      required:
      - action
      - data
      - schemaVersion
    CreateCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - createCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CreateCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    CreateCoolerRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        labId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - labId
      - name
      - projectId
    CreateEventPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - createEvent
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CreateEventRequest'
      required:
      - action
      - data
      - schemaVersion
    CreateEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        date:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
            title: Assignee ids
          maxItems: 100
        instructions:
          type: string
          maxLength: 2000
        labInstructions:
          type: string
          maxLength: 2000
        turnaroundDays:
          type: integer
          maximum: 365
          minimum: 1
          nullable: true
        shouldPublish:
          type: boolean
        addedLocationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        addedLines:
          type: array
          items:
            $ref: '#/components/schemas/AddedPlanLineRequest'
          maxItems: 10000
        projectId:
          type: string
          format: uuid
      required:
      - addedLines
      - addedLocationIds
      - assigneeIds
      - date
      - endDate
      - id
      - instructions
      - labInstructions
      - name
      - projectId
      - shouldPublish
      - turnaroundDays
    CreateLabPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - createLab
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/LabRequest'
      required:
      - action
      - data
      - schemaVersion
    CreateLocationPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - createLocation
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CreateLocationRequest'
      required:
      - action
      - data
      - schemaVersion
    CreateLocationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        shortCode:
          type: string
          minLength: 1
          pattern: ^[A-Z0-9]+$
          maxLength: 8
        type:
          enum:
          - well
          - soil_boring
          - surface_water
          - outfall
          - air
          - other
          type: string
        notes:
          type: string
          maxLength: 2000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        casingElevation:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        casingDiameter:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        wellDepth:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        screenTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        screenBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
      required:
      - casingDiameter
      - casingElevation
      - id
      - lat
      - lon
      - name
      - notes
      - projectId
      - screenBottom
      - screenTop
      - shortCode
      - type
      - wellDepth
    CreateOrganizationRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - name
    CreateProjectPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - createProject
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/CreateProjectRequest'
      required:
      - action
      - data
      - schemaVersion
    CreateProjectRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        client:
          type: string
          maxLength: 120
        siteAddress:
          type: string
          maxLength: 2000
        poNumber:
          type: string
          maxLength: 120
        labId:
          type: string
          format: uuid
          nullable: true
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        lengthUnit:
          enum:
          - ft
          - m
          type: string
        previousShortCode:
          description: Sent only after a restore. It is empty when the phone never
            pulled the code.
          oneOf:
          - type: string
            pattern: ^P[0-9]{1,7}$
          - type: string
            maxLength: 0
      required:
      - client
      - id
      - labId
      - lengthUnit
      - name
      - poNumber
      - siteAddress
      - timeZone
    CurrentAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        orgId:
          type: string
          format: uuid
          nullable: true
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
        hasPin:
          type: boolean
          readOnly: true
        canCreateOrganization:
          type: boolean
          readOnly: true
      required:
      - canCreateOrganization
      - displayName
      - email
      - hasPin
      - id
      - labId
      - orgId
      - role
    CustodyConflictDetails:
      type: object
      properties:
        coolerName:
          type: string
        sealCode:
          type: string
          nullable: true
        cause:
          enum:
          - branches
          - voided_bottle
          - bottle_in_two_coolers
          type: string
        codes:
          type: array
          items:
            type: string
        userNames:
          type: array
          items:
            type: string
      required:
      - cause
      - codes
      - coolerName
      - sealCode
      - userNames
    CustodyConflictReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - custody_conflict
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/CustodyConflictDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    CustodyEvent:
      oneOf:
      - $ref: '#/components/schemas/CollectedEvent'
      - $ref: '#/components/schemas/PackedEvent'
      - $ref: '#/components/schemas/UnpackedEvent'
      - $ref: '#/components/schemas/SealedEvent'
      - $ref: '#/components/schemas/ShippedEvent'
      - $ref: '#/components/schemas/TransferEvent'
      - $ref: '#/components/schemas/ReceiptEvent'
      - $ref: '#/components/schemas/RejectedEvent'
      - $ref: '#/components/schemas/CorrectedEvent'
      discriminator:
        propertyName: type
        mapping:
          collected: '#/components/schemas/CollectedEvent'
          packed: '#/components/schemas/PackedEvent'
          unpacked: '#/components/schemas/UnpackedEvent'
          sealed: '#/components/schemas/SealedEvent'
          shipped: '#/components/schemas/ShippedEvent'
          relinquished_received: '#/components/schemas/TransferEvent'
          lab_received: '#/components/schemas/ReceiptEvent'
          rejected: '#/components/schemas/RejectedEvent'
          corrected: '#/components/schemas/CorrectedEvent'
    CustodyGapDetails:
      type: object
      properties:
        coolerName:
          type: string
        sealCode:
          type: string
          nullable: true
        receiverName:
          type: string
        custodianName:
          type: string
          nullable: true
        isSealScanned:
          type: boolean
      required:
      - coolerName
      - custodianName
      - isSealScanned
      - receiverName
      - sealCode
    CustodyGapReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - custody_gap
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/CustodyGapDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    DeleteEventPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - deleteEvent
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/PlanRecordIdRequest'
      required:
      - action
      - data
      - schemaVersion
    DeleteLocationPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - deleteLocation
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/PlanRecordIdRequest'
      required:
      - action
      - data
      - schemaVersion
    DeletePhotoPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - deletePhoto
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/DeletePhotoRequest'
      required:
      - action
      - data
      - schemaVersion
    DeletePhotoRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    DuplicateSetNameDetails:
      type: object
      properties:
        name:
          type: string
        sampleSets:
          type: array
          items:
            $ref: '#/components/schemas/SetReference'
      required:
      - name
      - sampleSets
    DuplicateSetNameReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - duplicate_set_name
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/DuplicateSetNameDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    EditedPlanLineRequest:
      type: object
      properties:
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        depthTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        depthBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        bottleType:
          type: string
          minLength: 1
          maxLength: 120
        preservative:
          type: string
          maxLength: 120
        analyses:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 120
          maxItems: 30
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        count:
          type: integer
          maximum: 20
          minimum: 1
        instructions:
          type: string
          maxLength: 2000
        isDeleted:
          type: boolean
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
      required:
      - ids
    EntryMeasurement:
      type: object
      properties:
        parameter:
          type: string
          maxLength: 120
        value:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
        unit:
          type: string
          maxLength: 120
        source:
          enum:
          - manual
          - bluetooth
          type: string
      required:
      - parameter
      - source
      - unit
      - value
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
      - code
      - message
    FeedEntry:
      oneOf:
      - $ref: '#/components/schemas/CollectionEntry'
      - $ref: '#/components/schemas/ReadingsEntry'
      - $ref: '#/components/schemas/PhotoEntry'
      - $ref: '#/components/schemas/VisitEntry'
      - $ref: '#/components/schemas/CoolerEntry'
      discriminator:
        propertyName: kind
        mapping:
          collection: '#/components/schemas/CollectionEntry'
          readings: '#/components/schemas/ReadingsEntry'
          photo: '#/components/schemas/PhotoEntry'
          visit: '#/components/schemas/VisitEntry'
          cooler: '#/components/schemas/CoolerEntry'
    FinishEventPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - finishEvent
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/FinishEventRequest'
      required:
      - action
      - data
      - schemaVersion
    FinishEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    HandoverAcceptanceRequest:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/TransferEventRequest'
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - event
      - pin
    HandoverReceiptRequest:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/ReceiptEventRequest'
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - event
      - pin
    HandoverSession:
      type: object
      properties:
        token:
          type: string
        recipient:
          $ref: '#/components/schemas/User'
        bottleCodes:
          type: array
          items:
            type: string
          description: Empty unless the recipient is a lab user.
      required:
      - bottleCodes
      - recipient
      - token
    ImportColumn:
      type: object
      properties:
        header:
          type: string
        example:
          type: string
      required:
      - example
      - header
    ImportMapping:
      type: object
      properties:
        name:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        lat:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        lon:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        type:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        notes:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        casingElevation:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        casingDiameter:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        wellDepth:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        screenTop:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        screenBottom:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
        groundElevation:
          type: integer
          minimum: -1
          description: The index of the field's column, or -1 for none.
      required:
      - casingDiameter
      - casingElevation
      - groundElevation
      - lat
      - lon
      - name
      - notes
      - screenBottom
      - screenTop
      - type
      - wellDepth
    ImportPreview:
      type: object
      properties:
        isGeographic:
          type: boolean
        separator:
          enum:
          - tab
          - semicolon
          - pipe
          - comma
          - space
          - null
          type: string
          nullable: true
        sheetNames:
          type: array
          items:
            type: string
        sheetIndex:
          type: integer
        hasUnlabeledLengths:
          type: boolean
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        mapping:
          $ref: '#/components/schemas/ImportMapping'
        locations:
          type: array
          items:
            $ref: '#/components/schemas/ImportedLocation'
        outline:
          type: array
          items:
            $ref: '#/components/schemas/OutlinePath'
        problems:
          type: array
          items:
            $ref: '#/components/schemas/ImportProblem'
      required:
      - columns
      - hasUnlabeledLengths
      - isGeographic
      - locations
      - mapping
      - outline
      - problems
      - separator
      - sheetIndex
      - sheetNames
    ImportProblem:
      type: object
      properties:
        line:
          type: integer
        code:
          enum:
          - ambiguous_number
          - ambiguous_unit
          - commented_row
          - duplicate_name
          - extra_cells
          - invalid_coordinate
          - invalid_geometry
          - invalid_number
          - missing_columns
          - missing_coordinates
          - missing_name
          - name_is_date
          - negative_length
          - out_of_range
          - outline_too_large
          - projected_coordinates
          - screen_elevation
          - screen_order
          - summary_row
          - text_too_long
          - unclosed_quote
          - unsupported_datum
          type: string
        value:
          type: string
        name:
          type: string
        omittedField:
          enum:
          - name
          - lat
          - lon
          - type
          - notes
          - casingElevation
          - casingDiameter
          - wellDepth
          - screenTop
          - screenBottom
          - groundElevation
          - null
          type: string
          nullable: true
      required:
      - code
      - line
      - name
      - omittedField
      - value
    ImportResult:
      type: object
      properties:
        newCount:
          type: integer
        updatedCount:
          type: integer
      required:
      - newCount
      - updatedCount
    ImportedLocation:
      type: object
      properties:
        location:
          $ref: '#/components/schemas/Location'
        change:
          enum:
          - new
          - updated
          - unchanged
          type: string
      required:
      - change
      - location
    InviteRequest:
      type: object
      properties:
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - role
    ItemDeferredDetails:
      type: object
      properties:
        action:
          type: string
          nullable: true
      required:
      - action
    ItemDeferredReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - item_deferred
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/ItemDeferredDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    ItemIdReusedDetails:
      type: object
      properties:
        payload:
          type: string
      required:
      - payload
    ItemIdReusedReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - item_id_reused
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/ItemIdReusedDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    ItemRefusedDetails:
      type: object
      properties:
        action:
          type: string
          nullable: true
        errorCode:
          type: string
        errorMessage:
          type: string
      required:
      - action
      - errorCode
      - errorMessage
    ItemRefusedReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - item_refused
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/ItemRefusedDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    ItemResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          type: integer
          description: 201 applied, 200 duplicate, 202 deferred, or 4xx.
        error:
          allOf:
          - $ref: '#/components/schemas/Error'
          nullable: true
      required:
      - error
      - id
      - status
    Lab:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        contactEmail:
          type: string
          format: email
          maxLength: 254
      required:
      - contactEmail
      - id
      - name
    LabRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        contactEmail:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - contactEmail
      - id
      - name
    LabelPrint:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sampleId:
          type: string
          format: uuid
          nullable: true
        coolerId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          maxLength: 32
        method:
          enum:
          - printer
          - sheet
          - handwritten
          type: string
        printerName:
          type: string
          maxLength: 120
        printedBy:
          type: string
          format: uuid
        printedAt:
          type: string
          format: date-time
      required:
      - code
      - coolerId
      - id
      - method
      - printedAt
      - printedBy
      - printerName
      - sampleId
    Location:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        shortCode:
          type: string
          pattern: ^[A-Z0-9]+$
          maxLength: 8
        type:
          enum:
          - well
          - soil_boring
          - surface_water
          - outfall
          - air
          - other
          type: string
        notes:
          type: string
          maxLength: 2000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        casingElevation:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        casingDiameter:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        wellDepth:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        screenTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        screenBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        isDeleted:
          type: boolean
      required:
      - casingDiameter
      - casingElevation
      - id
      - isDeleted
      - lat
      - lon
      - name
      - notes
      - projectId
      - screenBottom
      - screenTop
      - shortCode
      - type
      - wellDepth
    LocationVisit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        outcome:
          enum:
          - open
          - done
          - not_sampled
          type: string
        outcomeReason:
          type: string
          maxLength: 2000
        unstableReason:
          type: string
          maxLength: 2000
        observations:
          type: string
          maxLength: 2000
        updatedBy:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
      required:
      - accuracyM
      - eventId
      - id
      - isLowAccuracy
      - lat
      - locationId
      - lon
      - observations
      - outcome
      - outcomeReason
      - unstableReason
      - updatedAt
      - updatedBy
    LogPrintsPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - logPrints
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/LogPrintsRequest'
      required:
      - action
      - data
      - schemaVersion
    LogPrintsRequest:
      type: object
      properties:
        method:
          enum:
          - printer
          - sheet
          - handwritten
          type: string
        printerName:
          type: string
          maxLength: 120
        printedAt:
          type: string
          format: date-time
        labels:
          type: array
          items:
            $ref: '#/components/schemas/PrintedLabelRequest'
          maxItems: 1000
          minItems: 1
      required:
      - labels
      - method
      - printedAt
      - printerName
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          maxLength: 120
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
        email:
          type: string
          format: email
          maxLength: 254
        devices:
          type: array
          items:
            $ref: '#/components/schemas/MemberDevice'
      required:
      - active
      - devices
      - displayName
      - email
      - id
      - labId
      - role
    MemberDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        isSignedIn:
          type: boolean
      required:
      - id
      - isSignedIn
      - lastSyncAt
      - name
    MemberRoleRequest:
      type: object
      properties:
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
      required:
      - role
    MemberStatusRequest:
      type: object
      properties:
        active:
          type: boolean
      required:
      - active
    Monitor:
      type: object
      properties:
        progress:
          allOf:
          - $ref: '#/components/schemas/MonitorProgress'
          nullable: true
        technicians:
          type: array
          items:
            $ref: '#/components/schemas/MonitorTechnician'
        entries:
          type: array
          items:
            $ref: '#/components/schemas/FeedEntry'
        hasMore:
          type: boolean
      required:
      - entries
      - hasMore
      - progress
      - technicians
    MonitorProgress:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        plannedCount:
          type: integer
        collectedCount:
          type: integer
      required:
      - collectedCount
      - eventId
      - plannedCount
    MonitorTechnician:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
      required:
      - displayName
      - id
      - lastSyncAt
    OfferCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - offerCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/OfferCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    OfferCoolerRequest:
      type: object
      properties:
        offer:
          $ref: '#/components/schemas/TransferOfferRequest'
      required:
      - offer
    OpenCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - openCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/OpenCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    OpenCoolerRequest:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/RejectedEventRequest'
      required:
      - event
    Organization:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
    OutboxItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        table:
          type: string
          minLength: 1
          maxLength: 64
        payload:
          $ref: '#/components/schemas/PayloadRequest'
      required:
      - id
      - payload
      - table
    OutlinePath:
      type: object
      properties:
        isClosed:
          type: boolean
        points:
          type: array
          items:
            $ref: '#/components/schemas/Coordinates'
      required:
      - isClosed
      - points
    PackBottlesPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - packBottles
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/PackBottlesRequest'
      required:
      - action
      - data
      - schemaVersion
    PackBottlesRequest:
      type: object
      properties:
        coolerId:
          type: string
          format: uuid
        lastEventId:
          type: string
          format: uuid
          nullable: true
          description: The cooler's latest event.
        codes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 32
            pattern: ^[A-Z0-9-]+$
          description: The bottles that are packed by code alone.
          maxItems: 500
        events:
          type: array
          items:
            $ref: '#/components/schemas/PackedEventRequest'
          maxItems: 500
      required:
      - codes
      - coolerId
      - events
      - lastEventId
    PackedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - packed
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/PackingDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    PackedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - packed
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/PackingDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    PackingDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        coolerId:
          type: string
          format: uuid
      required:
      - accuracyM
      - coolerId
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - schemaVersion
      - toUserName
    PackingDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        coolerId:
          type: string
          format: uuid
      required:
      - accuracyM
      - coolerId
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - schemaVersion
      - toUserName
    PayloadRequest:
      oneOf:
      - $ref: '#/components/schemas/AcceptOfferPayloadRequest'
      - $ref: '#/components/schemas/AddFieldLocationPayloadRequest'
      - $ref: '#/components/schemas/AddPhotoPayloadRequest'
      - $ref: '#/components/schemas/AddReadingsPayloadRequest'
      - $ref: '#/components/schemas/CancelEventPayloadRequest'
      - $ref: '#/components/schemas/CancelOfferPayloadRequest'
      - $ref: '#/components/schemas/CollectSamplesPayloadRequest'
      - $ref: '#/components/schemas/CorrectSampleTimesPayloadRequest'
      - $ref: '#/components/schemas/CreateAnalysisPayloadRequest'
      - $ref: '#/components/schemas/CreateCoolerPayloadRequest'
      - $ref: '#/components/schemas/CreateEventPayloadRequest'
      - $ref: '#/components/schemas/CreateLabPayloadRequest'
      - $ref: '#/components/schemas/CreateLocationPayloadRequest'
      - $ref: '#/components/schemas/CreateProjectPayloadRequest'
      - $ref: '#/components/schemas/DeleteEventPayloadRequest'
      - $ref: '#/components/schemas/DeleteLocationPayloadRequest'
      - $ref: '#/components/schemas/DeletePhotoPayloadRequest'
      - $ref: '#/components/schemas/FinishEventPayloadRequest'
      - $ref: '#/components/schemas/LogPrintsPayloadRequest'
      - $ref: '#/components/schemas/OfferCoolerPayloadRequest'
      - $ref: '#/components/schemas/OpenCoolerPayloadRequest'
      - $ref: '#/components/schemas/PackBottlesPayloadRequest'
      - $ref: '#/components/schemas/ReceiveCoolerPayloadRequest'
      - $ref: '#/components/schemas/ResolveReviewItemPayloadRequest'
      - $ref: '#/components/schemas/SealCoolerPayloadRequest'
      - $ref: '#/components/schemas/ShipCoolerPayloadRequest'
      - $ref: '#/components/schemas/UnpackBottlesPayloadRequest'
      - $ref: '#/components/schemas/UpdateAnalysisPayloadRequest'
      - $ref: '#/components/schemas/UpdateCaptionPayloadRequest'
      - $ref: '#/components/schemas/UpdateCoolerPayloadRequest'
      - $ref: '#/components/schemas/UpdateEventPayloadRequest'
      - $ref: '#/components/schemas/UpdateLabPayloadRequest'
      - $ref: '#/components/schemas/UpdateLocationPayloadRequest'
      - $ref: '#/components/schemas/UpdateProjectPayloadRequest'
      - $ref: '#/components/schemas/UpdateVisitPayloadRequest'
      - $ref: '#/components/schemas/VoidReadingsPayloadRequest'
      - $ref: '#/components/schemas/VoidSamplesPayloadRequest'
      discriminator:
        propertyName: action
        mapping:
          acceptOffer: '#/components/schemas/AcceptOfferPayloadRequest'
          addFieldLocation: '#/components/schemas/AddFieldLocationPayloadRequest'
          addPhoto: '#/components/schemas/AddPhotoPayloadRequest'
          addReadings: '#/components/schemas/AddReadingsPayloadRequest'
          cancelEvent: '#/components/schemas/CancelEventPayloadRequest'
          cancelOffer: '#/components/schemas/CancelOfferPayloadRequest'
          collectSamples: '#/components/schemas/CollectSamplesPayloadRequest'
          correctSampleTimes: '#/components/schemas/CorrectSampleTimesPayloadRequest'
          createAnalysis: '#/components/schemas/CreateAnalysisPayloadRequest'
          createCooler: '#/components/schemas/CreateCoolerPayloadRequest'
          createEvent: '#/components/schemas/CreateEventPayloadRequest'
          createLab: '#/components/schemas/CreateLabPayloadRequest'
          createLocation: '#/components/schemas/CreateLocationPayloadRequest'
          createProject: '#/components/schemas/CreateProjectPayloadRequest'
          deleteEvent: '#/components/schemas/DeleteEventPayloadRequest'
          deleteLocation: '#/components/schemas/DeleteLocationPayloadRequest'
          deletePhoto: '#/components/schemas/DeletePhotoPayloadRequest'
          finishEvent: '#/components/schemas/FinishEventPayloadRequest'
          logPrints: '#/components/schemas/LogPrintsPayloadRequest'
          offerCooler: '#/components/schemas/OfferCoolerPayloadRequest'
          openCooler: '#/components/schemas/OpenCoolerPayloadRequest'
          packBottles: '#/components/schemas/PackBottlesPayloadRequest'
          receiveCooler: '#/components/schemas/ReceiveCoolerPayloadRequest'
          resolveReviewItem: '#/components/schemas/ResolveReviewItemPayloadRequest'
          sealCooler: '#/components/schemas/SealCoolerPayloadRequest'
          shipCooler: '#/components/schemas/ShipCoolerPayloadRequest'
          unpackBottles: '#/components/schemas/UnpackBottlesPayloadRequest'
          updateAnalysis: '#/components/schemas/UpdateAnalysisPayloadRequest'
          updateCaption: '#/components/schemas/UpdateCaptionPayloadRequest'
          updateCooler: '#/components/schemas/UpdateCoolerPayloadRequest'
          updateEvent: '#/components/schemas/UpdateEventPayloadRequest'
          updateLab: '#/components/schemas/UpdateLabPayloadRequest'
          updateLocation: '#/components/schemas/UpdateLocationPayloadRequest'
          updateProject: '#/components/schemas/UpdateProjectPayloadRequest'
          updateVisit: '#/components/schemas/UpdateVisitPayloadRequest'
          voidReadings: '#/components/schemas/VoidReadingsPayloadRequest'
          voidSamples: '#/components/schemas/VoidSamplesPayloadRequest'
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
          nullable: true
        caption:
          type: string
          maxLength: 2000
        sha256:
          type: string
          maxLength: 64
        objectKey:
          type: string
          maxLength: 200
        uploadState:
          enum:
          - pending
          - uploaded
          - failed
          type: string
        takenBy:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isDeleted:
          type: boolean
      required:
      - accuracyM
      - caption
      - eventId
      - id
      - isDeleted
      - isLowAccuracy
      - lat
      - locationId
      - lon
      - objectKey
      - sha256
      - takenAt
      - takenBy
      - uploadState
    PhotoEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        time:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        isLowAccuracy:
          type: boolean
        userName:
          type: string
        locationName:
          type: string
          nullable: true
        kind:
          enum:
          - photo
          type: string
        caption:
          type: string
      required:
      - accuracyM
      - caption
      - id
      - isLowAccuracy
      - kind
      - lat
      - locationName
      - lon
      - time
      - userName
    PinRequest:
      type: object
      properties:
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - pin
    PlanChangedDetails:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        eventName:
          type: string
        locationId:
          type: string
          format: uuid
          nullable: true
        locationName:
          type: string
          nullable: true
        sampleSets:
          type: array
          items:
            $ref: '#/components/schemas/SetReference'
        cause:
          enum:
          - line_edited
          - line_deleted
          - location_deleted
          - event_cancelled
          - reassigned
          - project_archived
          type: string
        bottleCount:
          type: integer
        readingCount:
          type: integer
        photoCount:
          type: integer
        visitCount:
          type: integer
        differences:
          type: array
          items:
            $ref: '#/components/schemas/PlanDifference'
      required:
      - bottleCount
      - cause
      - differences
      - eventId
      - eventName
      - locationId
      - locationName
      - photoCount
      - readingCount
      - sampleSets
      - visitCount
    PlanChangedReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - plan_changed
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/PlanChangedDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    PlanDifference:
      type: object
      properties:
        field:
          enum:
          - bottleType
          - preservative
          - analyses
          - holdTimeHours
          - requiresCooling
          - matrix
          - qcType
          - depthTop
          - depthBottom
          - count
          type: string
        planned:
          oneOf:
          - type: string
          - type: number
          - type: boolean
          - type: array
            items:
              type: string
          nullable: true
        collected:
          oneOf:
          - type: string
          - type: number
          - type: boolean
          - type: array
            items:
              type: string
          nullable: true
      required:
      - collected
      - field
      - planned
    PlanRecordIdRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    PlanTargetRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - locationId
    PlannedSample:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
          nullable: true
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        depthTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        depthBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        bottleType:
          type: string
          maxLength: 120
        preservative:
          type: string
          maxLength: 120
        analyses:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 30
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        count:
          type: integer
          maximum: 20
          minimum: 1
        instructions:
          type: string
          maxLength: 2000
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        isDeleted:
          type: boolean
      required:
      - analyses
      - bottleType
      - count
      - depthBottom
      - depthTop
      - eventId
      - holdTimeHours
      - id
      - instructions
      - isDeleted
      - locationId
      - matrix
      - preservative
      - qcType
      - requiresCooling
      - sortIndex
    PrintedLabelRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sampleId:
          type: string
          format: uuid
          nullable: true
        coolerId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - code
      - coolerId
      - id
      - sampleId
    ProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - displayName
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        shortCode:
          type: string
          maxLength: 8
        client:
          type: string
          maxLength: 120
        siteAddress:
          type: string
          maxLength: 2000
        poNumber:
          type: string
          maxLength: 120
        labId:
          type: string
          format: uuid
          nullable: true
        timeZone:
          type: string
          maxLength: 64
        lengthUnit:
          enum:
          - ft
          - m
          type: string
        purgeCriteria:
          type: array
          items:
            $ref: '#/components/schemas/PurgeCriterion'
          nullable: true
        siteOutline:
          type: array
          items:
            $ref: '#/components/schemas/OutlinePath'
        createdBy:
          type: string
          format: uuid
        archived:
          type: boolean
      required:
      - archived
      - client
      - createdBy
      - id
      - labId
      - lengthUnit
      - name
      - poNumber
      - purgeCriteria
      - shortCode
      - siteAddress
      - siteOutline
      - timeZone
    PullReply:
      type: object
      properties:
        epoch:
          type: string
          format: uuid
        cursor:
          type: string
        serverTime:
          type: string
          format: date-time
        hasMore:
          type: boolean
        rows:
          $ref: '#/components/schemas/PulledRows'
        tombstones:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              format: uuid
          description: The ids to remove, by table.
        codeBlocks:
          type: array
          items:
            $ref: '#/components/schemas/CodeBlock'
      required:
      - codeBlocks
      - cursor
      - epoch
      - hasMore
      - rows
      - serverTime
      - tombstones
    PulledRows:
      type: object
      properties:
        organizations:
          type: array
          items:
            $ref: '#/components/schemas/Organization'
        users:
          type: array
          items:
            $ref: '#/components/schemas/User'
        labs:
          type: array
          items:
            $ref: '#/components/schemas/Lab'
        analyses:
          type: array
          items:
            $ref: '#/components/schemas/Analysis'
        projects:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        locations:
          type: array
          items:
            $ref: '#/components/schemas/Location'
        samplingEvents:
          type: array
          items:
            $ref: '#/components/schemas/SamplingEvent'
        plannedSamples:
          type: array
          items:
            $ref: '#/components/schemas/PlannedSample'
        locationVisits:
          type: array
          items:
            $ref: '#/components/schemas/LocationVisit'
        sampleSets:
          type: array
          items:
            $ref: '#/components/schemas/SampleSet'
        samples:
          type: array
          items:
            $ref: '#/components/schemas/Sample'
        labelPrints:
          type: array
          items:
            $ref: '#/components/schemas/LabelPrint'
        readings:
          type: array
          items:
            $ref: '#/components/schemas/Reading'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        coolers:
          type: array
          items:
            $ref: '#/components/schemas/Cooler'
        transferOffers:
          type: array
          items:
            $ref: '#/components/schemas/TransferOffer'
        custodyEvents:
          type: array
          items:
            $ref: '#/components/schemas/CustodyEvent'
        reviewItems:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
    PurgeCriterion:
      type: object
      description: Stable when three values span at most `tolerance`, or all are under
        `stableBelow`.
      properties:
        parameter:
          type: string
          maxLength: 120
        tolerance:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
        isPercent:
          type: boolean
        stableBelow:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
      required:
      - isPercent
      - parameter
      - stableBelow
      - tolerance
    PurgeCriterionRequest:
      type: object
      description: Stable when three values span at most `tolerance`, or all are under
        `stableBelow`.
      properties:
        parameter:
          type: string
          minLength: 1
          maxLength: 120
        tolerance:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
        isPercent:
          type: boolean
        stableBelow:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
      required:
      - isPercent
      - parameter
      - stableBelow
      - tolerance
    PushRefusal:
      oneOf:
      - $ref: '#/components/schemas/PushReply'
      - $ref: '#/components/schemas/Error'
    PushReply:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ItemResult'
      required:
      - results
    PushRequest:
      type: object
      properties:
        deviceTime:
          type: string
          format: date-time
        epoch:
          type: string
          format: uuid
          description: The epoch of the phone's last pull.
        items:
          type: array
          items:
            $ref: '#/components/schemas/OutboxItemRequest'
          maxItems: 100
          minItems: 1
      required:
      - deviceTime
      - items
    Reading:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        parameter:
          type: string
          maxLength: 120
        value:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
        unit:
          type: string
          maxLength: 120
        source:
          enum:
          - manual
          - bluetooth
          type: string
        meterId:
          type: string
          nullable: true
          maxLength: 120
        purgeRowId:
          type: string
          format: uuid
          nullable: true
        takenBy:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        voidReason:
          type: string
          maxLength: 2000
      required:
      - accuracyM
      - eventId
      - id
      - isLowAccuracy
      - lat
      - locationId
      - lon
      - meterId
      - parameter
      - purgeRowId
      - source
      - takenAt
      - takenBy
      - unit
      - value
      - voidReason
    ReadingValueRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parameter:
          type: string
          minLength: 1
          maxLength: 120
        value:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
        unit:
          type: string
          maxLength: 120
        meterId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 120
      required:
      - id
      - meterId
      - parameter
      - unit
      - value
    ReadingsEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        time:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        isLowAccuracy:
          type: boolean
        userName:
          type: string
        locationName:
          type: string
          nullable: true
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        kind:
          enum:
          - readings
          type: string
        purgeRowId:
          type: string
          format: uuid
          nullable: true
        measurements:
          type: array
          items:
            $ref: '#/components/schemas/EntryMeasurement'
      required:
      - accuracyM
      - eventId
      - id
      - isLowAccuracy
      - kind
      - lat
      - locationId
      - locationName
      - lon
      - measurements
      - purgeRowId
      - time
      - userName
    ReceiptDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        labId:
          type: string
          format: uuid
        sealCode:
          type: string
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        isSealScanned:
          type: boolean
        isSealIntact:
          type: boolean
        temperatureC:
          type: number
          format: double
          maximum: 100
          minimum: -100
        isIcePresent:
          type: boolean
        rejectedSamples:
          type: array
          items:
            $ref: '#/components/schemas/RejectedSample'
          maxItems: 500
      required:
      - accuracyM
      - fromUserName
      - isIcePresent
      - isLowAccuracy
      - isMockLocation
      - isSealIntact
      - isSealScanned
      - labId
      - rejectedSamples
      - schemaVersion
      - sealCode
      - temperatureC
      - toUserName
    ReceiptDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        labId:
          type: string
          format: uuid
        sealCode:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        isSealScanned:
          type: boolean
        isSealIntact:
          type: boolean
        temperatureC:
          type: number
          format: double
          maximum: 100
          minimum: -100
        isIcePresent:
          type: boolean
        rejectedSamples:
          type: array
          items:
            $ref: '#/components/schemas/RejectedSampleRequest'
          maxItems: 500
      required:
      - accuracyM
      - fromUserName
      - isIcePresent
      - isLowAccuracy
      - isMockLocation
      - isSealIntact
      - isSealScanned
      - labId
      - rejectedSamples
      - schemaVersion
      - sealCode
      - temperatureC
      - toUserName
    ReceiptEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - lab_received
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/ReceiptDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    ReceiptEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - lab_received
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/ReceiptDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    ReceiptExceptionDetails:
      type: object
      properties:
        coolerName:
          type: string
        sealCode:
          type: string
          nullable: true
        receiverName:
          type: string
        isSealIntact:
          type: boolean
        temperatureC:
          type: number
          format: double
        isTooWarm:
          type: boolean
        isIcePresent:
          type: boolean
        rejectedSamples:
          type: array
          items:
            $ref: '#/components/schemas/RejectedSample'
        note:
          type: string
      required:
      - coolerName
      - isIcePresent
      - isSealIntact
      - isTooWarm
      - note
      - receiverName
      - rejectedSamples
      - sealCode
      - temperatureC
    ReceiptExceptionReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - receipt_exception
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/ReceiptExceptionDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    ReceiveCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - receiveCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/ReceiveCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    ReceiveCoolerRequest:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/ReceiptEventRequest'
      required:
      - event
    ReceivedInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        orgName:
          type: string
        inviterName:
          type: string
      required:
      - id
      - inviterName
      - orgName
      - role
    RejectedDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        reason:
          enum:
          - seal_opened
          - voided
          type: string
        sealCode:
          type: string
          nullable: true
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
      required:
      - accuracyM
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - reason
      - schemaVersion
      - sealCode
      - toUserName
    RejectedDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        reason:
          enum:
          - seal_opened
          - voided
          type: string
        sealCode:
          type: string
          nullable: true
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
      required:
      - accuracyM
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - reason
      - schemaVersion
      - sealCode
      - toUserName
    RejectedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - rejected
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/RejectedDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    RejectedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - rejected
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/RejectedDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    RejectedSample:
      type: object
      properties:
        code:
          type: string
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        reason:
          enum:
          - broken
          - missing
          - headspace
          - mislabeled
          type: string
      required:
      - code
      - reason
    RejectedSampleRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        reason:
          enum:
          - broken
          - missing
          - headspace
          - mislabeled
          type: string
      required:
      - code
      - reason
    RelinquishedPosition:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
      required:
      - accuracyM
      - isLowAccuracy
      - lat
      - lon
    RelinquishedPositionRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
      required:
      - accuracyM
      - isLowAccuracy
      - lat
      - lon
    ResetPinRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        newPin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}$
      required:
      - code
      - newPin
    ResolveReviewItemPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - resolveReviewItem
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/ResolveReviewItemRequest'
      required:
      - action
      - data
      - schemaVersion
    ResolveReviewItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        resolutionNote:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - id
      - resolutionNote
    ReviewItem:
      oneOf:
      - $ref: '#/components/schemas/ItemRefusedReview'
      - $ref: '#/components/schemas/ItemDeferredReview'
      - $ref: '#/components/schemas/ItemIdReusedReview'
      - $ref: '#/components/schemas/ClockOffsetReview'
      - $ref: '#/components/schemas/TimeOutOfOrderReview'
      - $ref: '#/components/schemas/PlanChangedReview'
      - $ref: '#/components/schemas/CollectedTwiceReview'
      - $ref: '#/components/schemas/DuplicateSetNameReview'
      - $ref: '#/components/schemas/CustodyConflictReview'
      - $ref: '#/components/schemas/CustodyGapReview'
      - $ref: '#/components/schemas/ReceiptExceptionReview'
      discriminator:
        propertyName: kind
        mapping:
          item_refused: '#/components/schemas/ItemRefusedReview'
          item_deferred: '#/components/schemas/ItemDeferredReview'
          item_id_reused: '#/components/schemas/ItemIdReusedReview'
          clock_offset: '#/components/schemas/ClockOffsetReview'
          time_out_of_order: '#/components/schemas/TimeOutOfOrderReview'
          plan_changed: '#/components/schemas/PlanChangedReview'
          collected_twice: '#/components/schemas/CollectedTwiceReview'
          duplicate_set_name: '#/components/schemas/DuplicateSetNameReview'
          custody_conflict: '#/components/schemas/CustodyConflictReview'
          custody_gap: '#/components/schemas/CustodyGapReview'
          receipt_exception: '#/components/schemas/ReceiptExceptionReview'
    Sample:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        sampleSetId:
          type: string
          format: uuid
        plannedSampleId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          pattern: ^[A-Z0-9-]+$
          maxLength: 32
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        collectedBy:
          type: string
          format: uuid
        collectedAt:
          type: string
          format: date-time
        recordedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        bottleType:
          type: string
          maxLength: 120
        preservative:
          type: string
          maxLength: 120
        analyses:
          type: array
          items:
            type: string
            maxLength: 120
          maxItems: 30
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        voidReason:
          type: string
          maxLength: 2000
      required:
      - accuracyM
      - analyses
      - bottleType
      - code
      - collectedAt
      - collectedBy
      - eventId
      - holdTimeHours
      - id
      - isLowAccuracy
      - lat
      - lon
      - plannedSampleId
      - preservative
      - recordedAt
      - requiresCooling
      - sampleSetId
      - sequence
      - voidReason
    SampleSet:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
          maxLength: 200
        date:
          type: string
          format: date
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        qcType:
          enum:
          - none
          - trip_blank
          - field_blank
          - equipment_blank
          - field_duplicate
          - ms_msd
          type: string
        depthTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        depthBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        parentSetId:
          type: string
          format: uuid
          nullable: true
        isComposite:
          type: boolean
      required:
      - date
      - depthBottom
      - depthTop
      - eventId
      - id
      - isComposite
      - locationId
      - matrix
      - name
      - parentSetId
      - qcType
    SamplingEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        date:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        status:
          enum:
          - draft
          - published
          - in_progress
          - completed
          - cancelled
          type: string
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
            title: Assignee ids
          maxItems: 100
        locationIds:
          type: array
          items:
            type: string
            format: uuid
            title: Location ids
          maxItems: 1000
        instructions:
          type: string
          maxLength: 2000
        labInstructions:
          type: string
          maxLength: 2000
        turnaroundDays:
          type: integer
          maximum: 365
          minimum: 1
          nullable: true
        updatedAt:
          type: string
          format: date-time
        isDeleted:
          type: boolean
      required:
      - assigneeIds
      - date
      - endDate
      - id
      - instructions
      - isDeleted
      - labInstructions
      - locationIds
      - name
      - projectId
      - status
      - turnaroundDays
      - updatedAt
    SealCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - sealCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/SealCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    SealCoolerRequest:
      type: object
      properties:
        event:
          $ref: '#/components/schemas/SealedEventRequest'
      required:
      - event
    SealedDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        sealCode:
          type: string
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        packTempC:
          type: number
          format: double
          maximum: 100
          minimum: -100
          nullable: true
        labId:
          type: string
          format: uuid
        labName:
          type: string
          maxLength: 120
        instructions:
          type: array
          items:
            $ref: '#/components/schemas/SealedInstructions'
          maxItems: 500
        samples:
          type: array
          items:
            $ref: '#/components/schemas/SealedSample'
          maxItems: 500
      required:
      - accuracyM
      - fromUserName
      - instructions
      - isLowAccuracy
      - isMockLocation
      - labId
      - labName
      - packTempC
      - samples
      - schemaVersion
      - sealCode
      - toUserName
    SealedDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        sealCode:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        packTempC:
          type: number
          format: double
          maximum: 100
          minimum: -100
          nullable: true
        labId:
          type: string
          format: uuid
        labName:
          type: string
          maxLength: 120
        instructions:
          type: array
          items:
            $ref: '#/components/schemas/SealedInstructionsRequest'
          maxItems: 500
        samples:
          type: array
          items:
            $ref: '#/components/schemas/SealedSampleRequest'
          maxItems: 500
      required:
      - accuracyM
      - fromUserName
      - instructions
      - isLowAccuracy
      - isMockLocation
      - labId
      - labName
      - packTempC
      - samples
      - schemaVersion
      - sealCode
      - toUserName
    SealedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - sealed
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/SealedDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    SealedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - sealed
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/SealedDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    SealedInstructions:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        labInstructions:
          type: string
          maxLength: 2000
        turnaroundDays:
          type: integer
          maximum: 365
          minimum: 1
          nullable: true
      required:
      - eventId
      - labInstructions
      - turnaroundDays
    SealedInstructionsRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        labInstructions:
          type: string
          maxLength: 2000
        turnaroundDays:
          type: integer
          maximum: 365
          minimum: 1
          nullable: true
      required:
      - eventId
      - labInstructions
      - turnaroundDays
    SealedSample:
      type: object
      properties:
        code:
          type: string
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        collectedHash:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{64}$
      required:
      - code
      - collectedHash
    SealedSampleRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        collectedHash:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{64}$
      required:
      - code
      - collectedHash
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SendHandoverCodeRequest:
      type: object
      properties:
        offerId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
      required:
      - offerId
      - recipientId
    SentInvitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - email
      - id
      - labId
      - role
    Session:
      type: object
      properties:
        token:
          type: string
        issuedAt:
          type: string
          format: date-time
        deviceId:
          type: string
          format: uuid
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - deviceId
      - issuedAt
      - token
    SetReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    ShipCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - shipCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/ShipCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    ShipCoolerRequest:
      type: object
      properties:
        offer:
          $ref: '#/components/schemas/TransferOfferRequest'
        event:
          $ref: '#/components/schemas/ShippedEventRequest'
      required:
      - event
      - offer
    ShippedDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        offerId:
          type: string
          format: uuid
        carrier:
          type: string
          maxLength: 120
        trackingNumber:
          type: string
          maxLength: 120
      required:
      - accuracyM
      - carrier
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - offerId
      - schemaVersion
      - toUserName
      - trackingNumber
    ShippedDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        offerId:
          type: string
          format: uuid
        carrier:
          type: string
          minLength: 1
          maxLength: 120
        trackingNumber:
          type: string
          maxLength: 120
      required:
      - accuracyM
      - carrier
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - offerId
      - schemaVersion
      - toUserName
      - trackingNumber
    ShippedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - shipped
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/ShippedDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    ShippedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - shipped
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/ShippedDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    Team:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/SentInvitation'
      required:
      - invitations
      - members
    TimeOutOfOrderDetails:
      type: object
      properties:
        coolerName:
          type: string
        sealCode:
          type: string
          nullable: true
        eventType:
          enum:
          - collected
          - packed
          - unpacked
          - sealed
          - shipped
          - relinquished_received
          - lab_received
          - rejected
          - corrected
          type: string
        deviceTime:
          type: string
          format: date-time
        previousTime:
          type: string
          format: date-time
        userName:
          type: string
      required:
      - coolerName
      - deviceTime
      - eventType
      - previousTime
      - sealCode
      - userName
    TimeOutOfOrderReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - time_out_of_order
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        subjectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        details:
          $ref: '#/components/schemas/TimeOutOfOrderDetails'
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedBy:
          type: string
          format: uuid
          nullable: true
        resolutionNote:
          type: string
          maxLength: 2000
      required:
      - createdAt
      - details
      - id
      - kind
      - projectId
      - resolutionNote
      - resolvedAt
      - resolvedBy
      - subjectId
      - userId
    TransferDetails:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        offerId:
          type: string
          format: uuid
        sealCode:
          type: string
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        relinquishedAt:
          type: string
          format: date-time
        relinquishedPosition:
          $ref: '#/components/schemas/RelinquishedPosition'
      required:
      - accuracyM
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - offerId
      - relinquishedAt
      - relinquishedPosition
      - schemaVersion
      - sealCode
      - toUserName
    TransferDetailsRequest:
      type: object
      properties:
        schemaVersion:
          enum:
          - 1
          type: integer
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        isMockLocation:
          type: boolean
          nullable: true
        fromUserName:
          type: string
          nullable: true
          maxLength: 120
        toUserName:
          type: string
          nullable: true
          maxLength: 120
        offerId:
          type: string
          format: uuid
        sealCode:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Z0-9-]+$
        relinquishedAt:
          type: string
          format: date-time
        relinquishedPosition:
          $ref: '#/components/schemas/RelinquishedPositionRequest'
      required:
      - accuracyM
      - fromUserName
      - isLowAccuracy
      - isMockLocation
      - offerId
      - relinquishedAt
      - relinquishedPosition
      - schemaVersion
      - sealCode
      - toUserName
    TransferEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - relinquished_received
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/TransferDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    TransferEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - relinquished_received
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/TransferDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    TransferOffer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coolerId:
          type: string
          format: uuid
        sealCode:
          type: string
          maxLength: 32
        fromUserId:
          type: string
          format: uuid
        toUserId:
          type: string
          format: uuid
          nullable: true
        toLabId:
          type: string
          format: uuid
          nullable: true
        offeredAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        lastEventId:
          type: string
          format: uuid
        lastEventHash:
          type: string
          maxLength: 64
        cancelledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - accuracyM
      - cancelledAt
      - coolerId
      - fromUserId
      - id
      - isLowAccuracy
      - lastEventHash
      - lastEventId
      - lat
      - lon
      - offeredAt
      - sealCode
      - toLabId
      - toUserId
    TransferOfferRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        coolerId:
          type: string
          format: uuid
        sealCode:
          type: string
          minLength: 1
          maxLength: 32
        fromUserId:
          type: string
          format: uuid
        toUserId:
          type: string
          format: uuid
          nullable: true
        toLabId:
          type: string
          format: uuid
          nullable: true
        offeredAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
        lastEventId:
          type: string
          format: uuid
        lastEventHash:
          type: string
          minLength: 1
          maxLength: 64
        cancelledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - accuracyM
      - cancelledAt
      - coolerId
      - fromUserId
      - id
      - isLowAccuracy
      - lastEventHash
      - lastEventId
      - lat
      - lon
      - offeredAt
      - sealCode
      - toLabId
      - toUserId
    UnpackBottlesPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - unpackBottles
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UnpackBottlesRequest'
      required:
      - action
      - data
      - schemaVersion
    UnpackBottlesRequest:
      type: object
      properties:
        coolerId:
          type: string
          format: uuid
        lastEventId:
          type: string
          format: uuid
          nullable: true
          description: The cooler's latest event.
        codes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 32
            pattern: ^[A-Z0-9-]+$
          description: The bottles that are packed by code alone.
          maxItems: 500
        events:
          type: array
          items:
            $ref: '#/components/schemas/UnpackedEventRequest'
          maxItems: 500
      required:
      - codes
      - coolerId
      - events
      - lastEventId
    UnpackedEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - unpacked
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/PackingDetails'
        syncedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - syncedAt
      - toUserId
      - type
    UnpackedEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subjectType:
          enum:
          - sample
          - cooler
          type: string
        subjectId:
          type: string
          format: uuid
        type:
          enum:
          - unpacked
          type: string
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        deviceTime:
          type: string
          format: date-time
        gpsTime:
          type: string
          format: date-time
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        prevEventId:
          type: string
          format: uuid
          nullable: true
        prevHash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        hash:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        note:
          type: string
          maxLength: 2000
        details:
          $ref: '#/components/schemas/PackingDetailsRequest'
        isRedacted:
          type: boolean
          description: Set by a pull that withholds fields. The hash cannot then be
            recomputed.
      required:
      - accuracyM
      - details
      - deviceTime
      - fromUserId
      - gpsTime
      - hash
      - id
      - lat
      - lon
      - note
      - prevEventId
      - prevHash
      - subjectId
      - subjectType
      - toUserId
      - type
    UpdateAnalysisPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateAnalysis
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateAnalysisRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateAnalysisRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        matrix:
          enum:
          - water
          - soil
          - air
          - other
          type: string
        bottleType:
          type: string
          minLength: 1
          maxLength: 120
        bottleCount:
          type: integer
          maximum: 20
          minimum: 1
        preservative:
          type: string
          maxLength: 120
        holdTimeHours:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        requiresCooling:
          type: boolean
        isDeleted:
          type: boolean
      required:
      - id
    UpdateCaptionPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateCaption
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateCaptionRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateCaptionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        caption:
          type: string
          maxLength: 2000
      required:
      - caption
      - id
    UpdateCoolerPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateCooler
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateCoolerRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateCoolerRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        labId:
          type: string
          format: uuid
        lastEventId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - labId
      - lastEventId
      - name
    UpdateEventPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateEvent
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateEventRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        date:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        assigneeIds:
          type: array
          items:
            type: string
            format: uuid
            title: Assignee ids
          maxItems: 100
        instructions:
          type: string
          maxLength: 2000
        labInstructions:
          type: string
          maxLength: 2000
        turnaroundDays:
          type: integer
          maximum: 365
          minimum: 1
          nullable: true
        shouldPublish:
          type: boolean
        addedLocationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        addedLines:
          type: array
          items:
            $ref: '#/components/schemas/AddedPlanLineRequest'
          maxItems: 10000
        removedLocationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        editedLines:
          type: array
          items:
            $ref: '#/components/schemas/EditedPlanLineRequest'
          maxItems: 10000
      required:
      - id
    UpdateLabPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateLab
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateLabRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateLabRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        contactEmail:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - id
    UpdateLocationPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateLocation
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateLocationRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateLocationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        shortCode:
          type: string
          minLength: 1
          pattern: ^[A-Z0-9]+$
          maxLength: 8
        type:
          enum:
          - well
          - soil_boring
          - surface_water
          - outfall
          - air
          - other
          type: string
        notes:
          type: string
          maxLength: 2000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        casingElevation:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        casingDiameter:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        wellDepth:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        screenTop:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
        screenBottom:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: -1000000000.0
          nullable: true
      required:
      - id
    UpdateProjectPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateProject
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateProjectRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateProjectRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        client:
          type: string
          maxLength: 120
        siteAddress:
          type: string
          maxLength: 2000
        poNumber:
          type: string
          maxLength: 120
        labId:
          type: string
          format: uuid
          nullable: true
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        lengthUnit:
          enum:
          - ft
          - m
          type: string
        purgeCriteria:
          type: array
          items:
            $ref: '#/components/schemas/PurgeCriterionRequest'
          nullable: true
          maxItems: 32
        archived:
          type: boolean
      required:
      - id
    UpdateVisitPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - updateVisit
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/UpdateVisitRequest'
      required:
      - action
      - data
      - schemaVersion
    UpdateVisitRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        outcome:
          enum:
          - open
          - done
          - not_sampled
          type: string
        outcomeReason:
          type: string
          maxLength: 2000
        observations:
          type: string
          maxLength: 2000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 1000000000.0
          minimum: 0
          nullable: true
        isLowAccuracy:
          type: boolean
      required:
      - eventId
      - locationId
      - updatedAt
    UploadedPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        uploadState:
          enum:
          - pending
          - uploaded
          - failed
          type: string
      required:
      - id
      - uploadState
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          maxLength: 120
        role:
          enum:
          - owner
          - pm
          - tech
          - courier
          - lab
          type: string
        labId:
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
      required:
      - active
      - displayName
      - id
      - labId
      - role
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        installationId:
          type: string
          format: uuid
        deviceName:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - code
      - deviceName
      - email
      - installationId
    VerifyHandoverCodeRequest:
      type: object
      properties:
        offerId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - offerId
      - recipientId
    VisitEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        time:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lon:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        isLowAccuracy:
          type: boolean
        userName:
          type: string
        locationName:
          type: string
          nullable: true
        eventId:
          type: string
          format: uuid
        locationId:
          type: string
          format: uuid
        kind:
          enum:
          - visit
          type: string
        outcome:
          enum:
          - open
          - done
          - not_sampled
          type: string
        outcomeReason:
          type: string
        observations:
          type: string
      required:
      - accuracyM
      - eventId
      - id
      - isLowAccuracy
      - kind
      - lat
      - locationId
      - locationName
      - lon
      - observations
      - outcome
      - outcomeReason
      - time
      - userName
    VoidReadingsPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - voidReadings
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/VoidReadingsRequest'
      required:
      - action
      - data
      - schemaVersion
    VoidReadingsRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 32
          minItems: 1
        voidReason:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - ids
      - voidReason
    VoidSamplesPayloadRequest:
      type: object
      properties:
        action:
          enum:
          - voidSamples
          type: string
        schemaVersion:
          enum:
          - 1
          type: integer
        data:
          $ref: '#/components/schemas/VoidSamplesRequest'
      required:
      - action
      - data
      - schemaVersion
    VoidSamplesRequest:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/RejectedEventRequest'
          maxItems: 500
          minItems: 1
      required:
      - events
  securitySchemes:
    handoverToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
