openapi: 3.1.0
info:
  title: Leadoff API
  version: 1.0.0
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Delete the account and end all of its sessions.
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ai/draft:
    post:
      operationId: generateDraft
      description: Generate an email or direct message to a coach. Neither the request
        nor the draft is stored.
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeneratedDraft'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '502':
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
        '504':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ai/status:
    get:
      operationId: getDraftingStatus
      description: Report how many drafts remain today and whether a model is configured.
      tags:
      - ai
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DraftingStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts:
    get:
      operationId: listAlerts
      description: List the alerts published since each school joined the player's
        pipeline, newest first.
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /analytics/events:
    post:
      operationId: recordAnalyticsEvents
      description: Record allow-listed event names against a random installation id.
      tags:
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnalyticsRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/apple:
    post:
      operationId: signInWithApple
      description: Exchange a Sign in with Apple credential for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionResponse'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/email:
    post:
      operationId: requestSignInEmail
      description: Email a sign-in link and code. The response is the same for known
        and unknown addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInEmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/email/verify:
    post:
      operationId: verifyEmail
      description: Exchange an address with its link token or code for a session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyEmailRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionResponse'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/session:
    delete:
      operationId: revokeSession
      description: End this device's session, with its push token and socket.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices/current:
    put:
      operationId: registerDevice
      description: Send pushes to this token until the session ends.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Device'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unregisterDevice
      description: Stop pushes to this session's device.
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: Report whether this process can query the database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs:
    get:
      operationId: searchPrograms
      description: Search and filter the directory, 50 programs a page.
      parameters:
      - in: query
        name: conference
        schema:
          type: array
          items:
            type: string
      - in: query
        name: division
        schema:
          type: array
          items:
            enum:
            - D1
            - D2
            - D3
            - NAIA
            - JUCO
            type: string
      - in: query
        name: enrollment
        schema:
          type: array
          items:
            enum:
            - under2000
            - 2000to4999
            - 5000to14999
            - 15000plus
            type: string
      - in: query
        name: homeState
        schema:
          type: string
          minLength: 1
        description: The cost order uses the in-state cost in this state.
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
      - in: query
        name: public
        schema:
          type:
          - boolean
          - 'null'
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      - in: query
        name: sort
        schema:
          enum:
          - relevance
          - name
          - cost
          - -cost
          - enrollment
          - -enrollment
          type: string
          minLength: 1
        description: 'Default: relevance, which is name order without q.'
      - in: query
        name: state
        schema:
          type: array
          items:
            type: string
      tags:
      - programs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgramPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/{id}:
    get:
      operationId: getProgram
      description: Return a program with its current staff and upcoming events.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - programs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgramDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/{id}/stats:
    get:
      operationId: getProgramStats
      description: Return a program's players for one season, by default its latest,
        with its level's quartiles.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: season
        schema:
          type: integer
          maximum: 9999
          minimum: 2000
      tags:
      - programs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgramStats'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/details:
    get:
      operationId: getPrograms
      description: Return the details of up to 50 programs. Unknown ids are omitted.
      parameters:
      - in: query
        name: id
        schema:
          type: array
          items:
            type: string
          maxItems: 50
        required: true
      tags:
      - programs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgramDetailList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/filters:
    get:
      operationId: getProgramFilters
      description: List the states and conferences that have a program.
      tags:
      - programs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProgramFilters'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stats/levels:
    get:
      operationId: getLevels
      description: Compare the divisions in one season.
      parameters:
      - in: query
        name: season
        schema:
          type: integer
          maximum: 9999
          minimum: 2000
      tags:
      - stats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LevelComparison'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    put:
      operationId: syncRecords
      description: Store a device's changes and return one page of the changes after
        its cursor.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        programId:
          type: string
        programName:
          type: string
        programColor:
          type: string
        oldStaffId:
          type:
          - string
          - 'null'
          format: uuid
        newStaffId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
        message:
          type: string
        publishedAt:
          type: integer
          format: int64
          readOnly: true
      required:
      - id
      - message
      - newStaffId
      - oldStaffId
      - programColor
      - programId
      - programName
      - publishedAt
      - title
    AlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
      required:
      - results
    AlertRead:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        alertId:
          type: string
          format: uuid
        readAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
      required:
      - alertId
      - id
      - readAt
      - updatedAt
    AnalyticsEvent:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/AnalyticsEventName'
      required:
      - name
    AnalyticsEventName:
      enum:
      - app_opened
      - signed_in
      - onboarding_completed
      - school_added
      - contact_logged
      - offer_added
      - offers_compared
      - commitment_made
      - template_saved
      - draft_generated
      - message_sent
      - stats_viewed
      - alert_reviewed
      - data_exported
      type: string
    AnalyticsRequest:
      type: object
      properties:
        installationId:
          type: string
          format: uuid
        events:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsEvent'
      required:
      - events
      - installationId
    AppleSignInRequest:
      type: object
      properties:
        identityToken:
          type: string
          maxLength: 8000
        authorizationCode:
          type: string
          maxLength: 8000
        nonce:
          type: string
          description: The raw nonce. Apple must have been given its SHA-256 hex digest.
          maxLength: 200
      required:
      - authorizationCode
      - identityToken
      - nonce
    Bats:
      enum:
      - R
      - L
      - S
      type: string
    Channel:
      enum:
      - email
      - dm
      type: string
    ClassCounts:
      type: object
      properties:
        freshman:
          type: integer
        sophomore:
          type: integer
        junior:
          type: integer
        senior:
          type: integer
      required:
      - freshman
      - junior
      - senior
      - sophomore
    ClassYear:
      enum:
      - Fr
      - So
      - Jr
      - Sr
      type: string
    Conference:
      type: object
      properties:
        name:
          type: string
        divisions:
          type: array
          items:
            $ref: '#/components/schemas/Division'
        states:
          type: array
          items:
            type: string
      required:
      - divisions
      - name
      - states
    ContactDirection:
      enum:
      - outbound
      - inbound
      type: string
    ContactLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        programId:
          type: string
          maxLength: 200
        staffId:
          type:
          - string
          - 'null'
          format: uuid
        customStaffId:
          type:
          - string
          - 'null'
          format: uuid
        coachName:
          type: string
          maxLength: 200
        type:
          $ref: '#/components/schemas/ContactType'
        direction:
          $ref: '#/components/schemas/ContactDirection'
        date:
          type: string
          format: date
        notes:
          type: string
          maxLength: 10000
        draftId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
      required:
      - coachName
      - createdAt
      - customStaffId
      - date
      - direction
      - draftId
      - id
      - notes
      - programId
      - staffId
      - type
      - updatedAt
    ContactType:
      enum:
      - email
      - phone
      - text
      - dm
      - visit
      type: string
    CustomStaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        programId:
          type: string
          maxLength: 200
        name:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            pattern: ^([^\s@]+@[^\s@]+)?$
            maxLength: 200
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 200
        social:
          type: string
          maxLength: 2000
      required:
      - email
      - id
      - name
      - phone
      - programId
      - social
      - title
      - updatedAt
    Deletion:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
      required:
      - id
      - type
      - updatedAt
    Device:
      type: object
      properties:
        pushToken:
          type: string
          maxLength: 200
          pattern: ^Expo(nent)?PushToken\[[!-~]+\]$
      required:
      - pushToken
    Division:
      enum:
      - D1
      - D2
      - D3
      - NAIA
      - JUCO
      type: string
    Draft:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        programId:
          type:
          - string
          - 'null'
          maxLength: 200
        staffId:
          type:
          - string
          - 'null'
          format: uuid
        customStaffId:
          type:
          - string
          - 'null'
          format: uuid
        coachName:
          type: string
          maxLength: 200
        recipient:
          type: string
          maxLength: 2000
        templateId:
          type:
          - string
          - 'null'
          maxLength: 200
        channel:
          $ref: '#/components/schemas/Channel'
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 20000
        aiGenerated:
          type: boolean
        status:
          $ref: '#/components/schemas/DraftStatus'
        sentAt:
          type:
          - integer
          - 'null'
          maximum: 253402300799999
          minimum: 0
          format: int64
      required:
      - aiGenerated
      - body
      - channel
      - coachName
      - customStaffId
      - id
      - programId
      - recipient
      - sentAt
      - staffId
      - status
      - subject
      - templateId
      - updatedAt
    DraftProfile:
      type: object
      description: The profile fields that may reach the model. Any other field in
        the request is discarded.
      properties:
        mode:
          $ref: '#/components/schemas/Mode'
        firstName:
          type: string
          maxLength: 200
        lastName:
          type: string
          maxLength: 200
        gradYear:
          type:
          - integer
          - 'null'
          maximum: 2100
          minimum: 2000
        positions:
          type: array
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 13
        bats:
          oneOf:
          - $ref: '#/components/schemas/Bats'
          - $ref: '#/components/schemas/Null'
        throws:
          oneOf:
          - $ref: '#/components/schemas/Throws'
          - $ref: '#/components/schemas/Null'
        heightIn:
          type:
          - integer
          - 'null'
          maximum: 120
          minimum: 0
        weightLb:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 0
        fastballMph:
          type:
          - integer
          - 'null'
          maximum: 150
          minimum: 0
        exitVelo:
          type:
          - integer
          - 'null'
          maximum: 150
          minimum: 0
        sixtyYard:
          type:
          - number
          - 'null'
          format: double
          maximum: 10.0
          minimum: 5.5
        popTime:
          type:
          - number
          - 'null'
          format: double
          maximum: 10
          minimum: 0
        highSchool:
          type: string
          maxLength: 200
        travelTeam:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 200
        state:
          type: string
          maxLength: 200
        gpa:
          type:
          - number
          - 'null'
          format: double
          maximum: 5.0
          minimum: 0
        satScore:
          type:
          - integer
          - 'null'
          maximum: 1600
          minimum: 400
        actScore:
          type:
          - integer
          - 'null'
          maximum: 36
          minimum: 1
        intendedMajor:
          type: string
          maxLength: 200
        videoUrl:
          oneOf:
          - type: string
            pattern: ^(https?://\S+)?$
            maxLength: 2000
          - type: string
            maxLength: 0
        currentCollege:
          type: string
          maxLength: 200
        eligibilityYears:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 0
        portalEntryDate:
          type:
          - string
          - 'null'
          format: date
      required:
      - actScore
      - bats
      - city
      - currentCollege
      - eligibilityYears
      - exitVelo
      - fastballMph
      - firstName
      - gpa
      - gradYear
      - heightIn
      - highSchool
      - intendedMajor
      - lastName
      - mode
      - popTime
      - portalEntryDate
      - positions
      - satScore
      - sixtyYard
      - state
      - throws
      - travelTeam
      - videoUrl
      - weightLb
    DraftRequest:
      type: object
      properties:
        channel:
          $ref: '#/components/schemas/Channel'
        tone:
          $ref: '#/components/schemas/Tone'
        profile:
          $ref: '#/components/schemas/DraftProfile'
        programName:
          type: string
          maxLength: 200
        coachName:
          type: string
          maxLength: 200
        coachTitle:
          type: string
          maxLength: 200
      required:
      - channel
      - coachName
      - coachTitle
      - profile
      - programName
      - tone
    DraftStatus:
      enum:
      - draft
      - sent
      type: string
    DraftingStatus:
      type: object
      properties:
        limit:
          type: integer
        remaining:
          type: integer
        resetsAt:
          type: integer
          format: int64
          readOnly: true
        isModelConfigured:
          type: boolean
      required:
      - isModelConfigured
      - limit
      - remaining
      - resetsAt
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/EventKind'
          readOnly: true
        name:
          type: string
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type: string
          format: date
          readOnly: true
        location:
          type: string
          readOnly: true
        costUsd:
          type:
          - number
          - 'null'
          format: double
          exclusiveMaximum: 100000
          exclusiveMinimum: -100000
          readOnly: true
          title: Cost ($)
        signupUrl:
          type: string
          readOnly: true
          title: Sign-up link
        programId:
          type: string
      required:
      - costUsd
      - endDate
      - id
      - kind
      - location
      - name
      - programId
      - signupUrl
      - startDate
    EventKind:
      enum:
      - camp
      - showcase
      type: string
    GeneratedDraft:
      type: object
      properties:
        limit:
          type: integer
        remaining:
          type: integer
        resetsAt:
          type: integer
          format: int64
          readOnly: true
        subject:
          type: string
          description: Empty for a direct message.
        body:
          type: string
      required:
      - body
      - limit
      - remaining
      - resetsAt
      - subject
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HittingLine:
      type: object
      properties:
        ab:
          type: integer
        avg:
          type: number
          format: double
        obp:
          type: number
          format: double
        slg:
          type: number
          format: double
        hr:
          type: integer
        sb:
          type: integer
        group:
          $ref: '#/components/schemas/PositionGroup'
        isQualified:
          type: boolean
      required:
      - ab
      - avg
      - group
      - hr
      - isQualified
      - obp
      - sb
      - slg
    HittingMetrics:
      type: object
      properties:
        ab:
          type: number
          format: double
        avg:
          type: number
          format: double
        obp:
          type: number
          format: double
        slg:
          type: number
          format: double
        hr:
          type: number
          format: double
        sb:
          type: number
          format: double
      required:
      - ab
      - avg
      - hr
      - obp
      - sb
      - slg
    HittingQuartiles:
      type: object
      properties:
        lower:
          $ref: '#/components/schemas/HittingMetrics'
        median:
          $ref: '#/components/schemas/HittingMetrics'
        upper:
          $ref: '#/components/schemas/HittingMetrics'
      required:
      - lower
      - median
      - upper
    Level:
      type: object
      properties:
        division:
          $ref: '#/components/schemas/Division'
        programCount:
          type: integer
          description: Programs in the directory today.
        medianCostInStateUsd:
          type:
          - integer
          - 'null'
        medianCostOutOfStateUsd:
          type:
          - integer
          - 'null'
        costYear:
          type:
          - string
          - 'null'
        stats:
          oneOf:
          - $ref: '#/components/schemas/LevelStats'
          - type: 'null'
      required:
      - costYear
      - division
      - medianCostInStateUsd
      - medianCostOutOfStateUsd
      - programCount
      - stats
    LevelComparison:
      type: object
      properties:
        season:
          type:
          - integer
          - 'null'
        seasons:
          type: array
          items:
            type: integer
          description: Seasons with stats, latest first.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Level'
      required:
      - results
      - season
      - seasons
    LevelHitting:
      type: object
      properties:
        qualifiedCount:
          type: integer
        freshmanShare:
          type:
          - number
          - 'null'
          format: double
          description: Of at-bats or outs, from 0 to 1.
        qualifyingMinimum:
          type: integer
          readOnly: true
          default: 50
          description: At-bats.
        quartiles:
          oneOf:
          - $ref: '#/components/schemas/HittingQuartiles'
          - type: 'null'
      required:
      - freshmanShare
      - qualifiedCount
      - qualifyingMinimum
      - quartiles
    LevelPitching:
      type: object
      properties:
        qualifiedCount:
          type: integer
        freshmanShare:
          type:
          - number
          - 'null'
          format: double
          description: Of at-bats or outs, from 0 to 1.
        qualifyingMinimum:
          type: integer
          readOnly: true
          default: 15
          description: Innings.
        quartiles:
          oneOf:
          - $ref: '#/components/schemas/PitchingQuartiles'
          - type: 'null'
      required:
      - freshmanShare
      - qualifiedCount
      - qualifyingMinimum
      - quartiles
    LevelStats:
      type: object
      properties:
        season:
          type: integer
        division:
          $ref: '#/components/schemas/Division'
        programCount:
          type: integer
          description: Programs with stats in this season.
        sourceName:
          type: string
        isOfficial:
          type: boolean
        hitting:
          $ref: '#/components/schemas/LevelHitting'
        pitching:
          $ref: '#/components/schemas/LevelPitching'
      required:
      - division
      - hitting
      - isOfficial
      - pitching
      - programCount
      - season
      - sourceName
    Mode:
      enum:
      - highSchool
      - portal
      type: string
    'Null':
      type: 'null'
    Offer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        programId:
          type: string
          maxLength: 200
        scholarshipType:
          $ref: '#/components/schemas/ScholarshipType'
        amountPerYearUsd:
          type: number
          format: double
          maximum: 100000
          minimum: 0
        costOfAttendanceUsd:
          type:
          - number
          - 'null'
          format: double
          maximum: 999999999
          minimum: 0
        nil:
          type: boolean
        nilNotes:
          type: string
          maxLength: 10000
        rosterGuarantee:
          type: boolean
        deadline:
          type:
          - string
          - 'null'
          format: date
        status:
          $ref: '#/components/schemas/OfferStatus'
        notes:
          type: string
          maxLength: 10000
        isWritten:
          type: boolean
        guaranteedYears:
          type:
          - integer
          - 'null'
          maximum: 10
          minimum: 0
        createdAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
      required:
      - amountPerYearUsd
      - costOfAttendanceUsd
      - createdAt
      - deadline
      - guaranteedYears
      - id
      - isWritten
      - nil
      - nilNotes
      - notes
      - programId
      - rosterGuarantee
      - scholarshipType
      - status
      - updatedAt
    OfferStatus:
      enum:
      - open
      - accepted
      - declined
      - expired
      type: string
    PartialSyncChanges:
      type: object
      properties:
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        pipelineEntries:
          type: array
          items:
            $ref: '#/components/schemas/PipelineEntry'
        contactLogs:
          type: array
          items:
            $ref: '#/components/schemas/ContactLog'
        offers:
          type: array
          items:
            $ref: '#/components/schemas/Offer'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/Draft'
        customStaffMembers:
          type: array
          items:
            $ref: '#/components/schemas/CustomStaffMember'
        alertReads:
          type: array
          items:
            $ref: '#/components/schemas/AlertRead'
    PipelineEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        programId:
          type: string
          maxLength: 200
        stage:
          $ref: '#/components/schemas/Stage'
        priority:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        notes:
          type: string
          maxLength: 10000
        followUpDate:
          type:
          - string
          - 'null'
          format: date
        createdAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
      required:
      - createdAt
      - followUpDate
      - id
      - notes
      - priority
      - programId
      - stage
      - updatedAt
    PitchingLine:
      type: object
      properties:
        ip:
          type: number
          format: double
          readOnly: true
          description: 'Thirds notation: 45.2 is 45 innings and 2 outs.'
        outs:
          type: integer
        era:
          type:
          - number
          - 'null'
          format: double
        k:
          type: integer
        bb:
          type: integer
        whip:
          type:
          - number
          - 'null'
          format: double
        group:
          $ref: '#/components/schemas/PositionGroup'
        isQualified:
          type: boolean
      required:
      - bb
      - era
      - group
      - ip
      - isQualified
      - k
      - outs
      - whip
    PitchingMetrics:
      type: object
      properties:
        ip:
          type: number
          format: double
          readOnly: true
          description: 'Thirds notation: 45.2 is 45 innings and 2 outs.'
        outs:
          type: number
          format: double
        era:
          type: number
          format: double
        k:
          type: number
          format: double
        bb:
          type: number
          format: double
        whip:
          type: number
          format: double
      required:
      - bb
      - era
      - ip
      - k
      - outs
      - whip
    PitchingQuartiles:
      type: object
      properties:
        lower:
          $ref: '#/components/schemas/PitchingMetrics'
        median:
          $ref: '#/components/schemas/PitchingMetrics'
        upper:
          $ref: '#/components/schemas/PitchingMetrics'
      required:
      - lower
      - median
      - upper
    PlayerStat:
      type: object
      properties:
        id:
          type: string
        programId:
          type: string
        season:
          type: integer
        playerLabel:
          type: string
        position:
          oneOf:
          - $ref: '#/components/schemas/StatPosition'
          - $ref: '#/components/schemas/Null'
        class:
          oneOf:
          - $ref: '#/components/schemas/ClassYear'
          - $ref: '#/components/schemas/Null'
        hitting:
          oneOf:
          - $ref: '#/components/schemas/HittingLine'
          - type: 'null'
        pitching:
          oneOf:
          - $ref: '#/components/schemas/PitchingLine'
          - type: 'null'
      required:
      - class
      - hitting
      - id
      - pitching
      - playerLabel
      - position
      - programId
      - season
    Position:
      enum:
      - RHP
      - LHP
      - C
      - 1B
      - 2B
      - 3B
      - SS
      - LF
      - CF
      - RF
      - OF
      - UTL
      - DH
      type: string
    PositionGroup:
      enum:
      - C
      - 1B
      - 2B
      - 3B
      - SS
      - INF
      - OF
      - UTL
      - RHP
      - LHP
      - P
      type: string
    PositionGroupSummary:
      type: object
      properties:
        group:
          $ref: '#/components/schemas/PositionGroup'
        playerCount:
          type: integer
        classCounts:
          $ref: '#/components/schemas/ClassCounts'
        finalClassShare:
          type:
          - number
          - 'null'
          format: double
          description: Of the group's at-bats or outs.
      required:
      - classCounts
      - finalClassShare
      - group
      - playerCount
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        mode:
          $ref: '#/components/schemas/Mode'
        firstName:
          type: string
          maxLength: 200
        lastName:
          type: string
          maxLength: 200
        gradYear:
          type:
          - integer
          - 'null'
          maximum: 2100
          minimum: 2000
        highSchool:
          type: string
          maxLength: 200
        city:
          type: string
          maxLength: 200
        state:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 200
        contactEmail:
          oneOf:
          - type: string
            pattern: ^([^\s@]+@[^\s@]+)?$
            maxLength: 200
          - type: string
            maxLength: 0
        positions:
          type: array
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 13
        bats:
          oneOf:
          - $ref: '#/components/schemas/Bats'
          - $ref: '#/components/schemas/Null'
        throws:
          oneOf:
          - $ref: '#/components/schemas/Throws'
          - $ref: '#/components/schemas/Null'
        heightIn:
          type:
          - integer
          - 'null'
          maximum: 120
          minimum: 0
        weightLb:
          type:
          - integer
          - 'null'
          maximum: 1000
          minimum: 0
        sixtyYard:
          type:
          - number
          - 'null'
          format: double
          maximum: 10.0
          minimum: 5.5
        exitVelo:
          type:
          - integer
          - 'null'
          maximum: 150
          minimum: 0
        fastballMph:
          type:
          - integer
          - 'null'
          maximum: 150
          minimum: 0
        popTime:
          type:
          - number
          - 'null'
          format: double
          maximum: 10
          minimum: 0
        gpa:
          type:
          - number
          - 'null'
          format: double
          maximum: 5.0
          minimum: 0
        satScore:
          type:
          - integer
          - 'null'
          maximum: 1600
          minimum: 400
        actScore:
          type:
          - integer
          - 'null'
          maximum: 36
          minimum: 1
        intendedMajor:
          type: string
          maxLength: 200
        videoUrl:
          oneOf:
          - type: string
            pattern: ^(https?://\S+)?$
            maxLength: 2000
          - type: string
            maxLength: 0
        socialUrls:
          type: array
          items:
            type: string
            title: Social urls
            pattern: ^(https?://\S+)?$
            maxLength: 2000
          maxItems: 20
        hsCoachName:
          type: string
          maxLength: 200
        hsCoachEmail:
          oneOf:
          - type: string
            pattern: ^([^\s@]+@[^\s@]+)?$
            maxLength: 200
          - type: string
            maxLength: 0
        hsCoachPhone:
          type: string
          maxLength: 200
        travelTeam:
          type: string
          maxLength: 200
        travelCoachName:
          type: string
          maxLength: 200
        travelCoachEmail:
          oneOf:
          - type: string
            pattern: ^([^\s@]+@[^\s@]+)?$
            maxLength: 200
          - type: string
            maxLength: 0
        travelCoachPhone:
          type: string
          maxLength: 200
        portalEntryDate:
          type:
          - string
          - 'null'
          format: date
        portalWindowClose:
          type:
          - string
          - 'null'
          format: date
        commitmentDeadline:
          type:
          - string
          - 'null'
          format: date
        currentCollege:
          type: string
          maxLength: 200
        eligibilityYears:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 0
      required:
      - actScore
      - bats
      - city
      - commitmentDeadline
      - contactEmail
      - currentCollege
      - eligibilityYears
      - exitVelo
      - fastballMph
      - firstName
      - gpa
      - gradYear
      - heightIn
      - highSchool
      - hsCoachEmail
      - hsCoachName
      - hsCoachPhone
      - id
      - intendedMajor
      - lastName
      - mode
      - phone
      - popTime
      - portalEntryDate
      - portalWindowClose
      - positions
      - satScore
      - sixtyYard
      - socialUrls
      - state
      - throws
      - travelCoachEmail
      - travelCoachName
      - travelCoachPhone
      - travelTeam
      - updatedAt
      - videoUrl
      - weightLb
    ProgramDetail:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          title: Slug
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          readOnly: true
        shortName:
          type: string
          readOnly: true
        nickname:
          type: string
          readOnly: true
        division:
          allOf:
          - $ref: '#/components/schemas/Division'
          readOnly: true
        conference:
          type: string
          readOnly: true
        city:
          type: string
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/State'
          readOnly: true
        public:
          type: boolean
          readOnly: true
          title: Public school
        enrollment:
          type:
          - integer
          - 'null'
          readOnly: true
          description: Undergraduates.
        primaryColor:
          type: string
          readOnly: true
          description: '#RRGGBB'
        costInStateUsd:
          type:
          - integer
          - 'null'
          readOnly: true
          title: In-state cost ($)
        costOutOfStateUsd:
          type:
          - integer
          - 'null'
          readOnly: true
          title: Out-of-state cost ($)
        costYear:
          type: string
          readOnly: true
          description: 'The academic year of both costs: 2024-25.'
        websiteUrl:
          type: string
          readOnly: true
          title: Website
        athleticsUrl:
          type: string
          readOnly: true
          title: Athletics site
        staff:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
      required:
      - athleticsUrl
      - city
      - conference
      - costInStateUsd
      - costOutOfStateUsd
      - costYear
      - division
      - enrollment
      - events
      - id
      - name
      - nickname
      - primaryColor
      - public
      - shortName
      - staff
      - state
      - websiteUrl
    ProgramDetailList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProgramDetail'
      required:
      - results
    ProgramFilters:
      type: object
      properties:
        states:
          type: array
          items:
            type: string
        conferences:
          type: array
          items:
            $ref: '#/components/schemas/Conference'
      required:
      - conferences
      - states
    ProgramPage:
      type: object
      properties:
        count:
          type: integer
        nextPage:
          type:
          - integer
          - 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProgramSummary'
      required:
      - count
      - nextPage
      - results
    ProgramStats:
      type: object
      properties:
        season:
          type:
          - integer
          - 'null'
        seasons:
          type: array
          items:
            type: integer
          description: Seasons with stats, latest first.
        roster:
          oneOf:
          - $ref: '#/components/schemas/RosterSummary'
          - type: 'null'
        level:
          oneOf:
          - $ref: '#/components/schemas/LevelStats'
          - type: 'null'
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlayerStat'
      required:
      - level
      - results
      - roster
      - season
      - seasons
    ProgramSummary:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          title: Slug
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          readOnly: true
        shortName:
          type: string
          readOnly: true
        nickname:
          type: string
          readOnly: true
        division:
          allOf:
          - $ref: '#/components/schemas/Division'
          readOnly: true
        conference:
          type: string
          readOnly: true
        city:
          type: string
          readOnly: true
        state:
          allOf:
          - $ref: '#/components/schemas/State'
          readOnly: true
        public:
          type: boolean
          readOnly: true
          title: Public school
        enrollment:
          type:
          - integer
          - 'null'
          readOnly: true
          description: Undergraduates.
        primaryColor:
          type: string
          readOnly: true
          description: '#RRGGBB'
        costInStateUsd:
          type:
          - integer
          - 'null'
          readOnly: true
          title: In-state cost ($)
        costOutOfStateUsd:
          type:
          - integer
          - 'null'
          readOnly: true
          title: Out-of-state cost ($)
        costYear:
          type: string
          readOnly: true
          description: 'The academic year of both costs: 2024-25.'
        websiteUrl:
          type: string
          readOnly: true
          title: Website
        athleticsUrl:
          type: string
          readOnly: true
          title: Athletics site
      required:
      - athleticsUrl
      - city
      - conference
      - costInStateUsd
      - costOutOfStateUsd
      - costYear
      - division
      - enrollment
      - id
      - name
      - nickname
      - primaryColor
      - public
      - shortName
      - state
      - websiteUrl
    RecordType:
      enum:
      - profiles
      - pipelineEntries
      - contactLogs
      - offers
      - templates
      - drafts
      - customStaffMembers
      - alertReads
      type: string
    Rejection:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/RecordType'
        id:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - fields
      - id
      - type
    RosterHitting:
      type: object
      properties:
        qualifiedCount:
          type: integer
        freshmanShare:
          type:
          - number
          - 'null'
          format: double
          description: Of at-bats or outs, from 0 to 1.
        median:
          oneOf:
          - $ref: '#/components/schemas/HittingMetrics'
          - type: 'null'
        groups:
          type: array
          items:
            $ref: '#/components/schemas/PositionGroupSummary'
      required:
      - freshmanShare
      - groups
      - median
      - qualifiedCount
    RosterPitching:
      type: object
      properties:
        qualifiedCount:
          type: integer
        freshmanShare:
          type:
          - number
          - 'null'
          format: double
          description: Of at-bats or outs, from 0 to 1.
        median:
          oneOf:
          - $ref: '#/components/schemas/PitchingMetrics'
          - type: 'null'
        groups:
          type: array
          items:
            $ref: '#/components/schemas/PositionGroupSummary'
      required:
      - freshmanShare
      - groups
      - median
      - qualifiedCount
    RosterSummary:
      type: object
      properties:
        sourceName:
          type: string
        isOfficial:
          type: boolean
        finalClass:
          allOf:
          - $ref: '#/components/schemas/ClassYear'
          description: So at a two-year college, otherwise Sr.
        hitting:
          $ref: '#/components/schemas/RosterHitting'
        pitching:
          $ref: '#/components/schemas/RosterPitching'
      required:
      - finalClass
      - hitting
      - isOfficial
      - pitching
      - sourceName
    ScholarshipType:
      enum:
      - athletic
      - academic
      - combined
      - walkOn
      - preferredWalkOn
      type: string
    SessionResponse:
      type: object
      properties:
        token:
          type: string
        accountId:
          type: string
          format: uuid
        email:
          type: string
          readOnly: true
          description: Empty if Apple shared no verified address.
      required:
      - accountId
      - email
      - token
    SignInEmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 200
      required:
      - email
    StaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/StaffRole'
          readOnly: true
        phone:
          type: string
          readOnly: true
        social:
          type: string
          readOnly: true
          description: An X handle, or the link to a profile.
        startedAt:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
          title: Start date
        programId:
          type: string
        email:
          type: string
      required:
      - email
      - id
      - name
      - phone
      - programId
      - role
      - social
      - startedAt
      - title
    StaffRole:
      enum:
      - head
      - recruiting
      - other
      type: string
    Stage:
      enum:
      - researching
      - contacted
      - inConversation
      - visited
      - offered
      - committed
      - declined
      type: string
    StatPosition:
      enum:
      - P
      - C
      - 1B
      - 2B
      - 3B
      - SS
      - INF
      - LF
      - CF
      - RF
      - OF
      - DH
      - UTL
      type: string
    State:
      enum:
      - AL
      - AK
      - AZ
      - AR
      - BC
      - CA
      - CO
      - CT
      - DE
      - DC
      - FL
      - GA
      - HI
      - ID
      - IL
      - IN
      - IA
      - KS
      - KY
      - LA
      - ME
      - MD
      - MA
      - MI
      - MN
      - MS
      - MO
      - MT
      - NE
      - NV
      - NH
      - NJ
      - NM
      - NY
      - NC
      - ND
      - OH
      - OK
      - OR
      - PA
      - PR
      - RI
      - SC
      - SD
      - TN
      - TX
      - UT
      - VT
      - VA
      - WA
      - WV
      - WI
      - WY
      type: string
    SyncChanges:
      type: object
      properties:
        profiles:
          type: array
          items:
            $ref: '#/components/schemas/Profile'
        pipelineEntries:
          type: array
          items:
            $ref: '#/components/schemas/PipelineEntry'
        contactLogs:
          type: array
          items:
            $ref: '#/components/schemas/ContactLog'
        offers:
          type: array
          items:
            $ref: '#/components/schemas/Offer'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        drafts:
          type: array
          items:
            $ref: '#/components/schemas/Draft'
        customStaffMembers:
          type: array
          items:
            $ref: '#/components/schemas/CustomStaffMember'
        alertReads:
          type: array
          items:
            $ref: '#/components/schemas/AlertRead'
      required:
      - alertReads
      - contactLogs
      - customStaffMembers
      - drafts
      - offers
      - pipelineEntries
      - profiles
      - templates
    SyncRequest:
      type: object
      properties:
        cursor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        epoch:
          type:
          - string
          - 'null'
          maxLength: 200
        changes:
          $ref: '#/components/schemas/PartialSyncChanges'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
      required:
      - cursor
    SyncResponse:
      type: object
      properties:
        cursor:
          type: integer
        epoch:
          type: string
        hasMore:
          type: boolean
        changes:
          $ref: '#/components/schemas/SyncChanges'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        rejections:
          type: array
          items:
            $ref: '#/components/schemas/Rejection'
      required:
      - changes
      - cursor
      - deletions
      - epoch
      - hasMore
      - rejections
    Template:
      type: object
      properties:
        id:
          type: string
          format: uuid
        updatedAt:
          type: integer
          maximum: 253402300799999
          minimum: 0
          format: int64
        name:
          type: string
          maxLength: 200
        channel:
          $ref: '#/components/schemas/Channel'
        subject:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 20000
      required:
      - body
      - channel
      - id
      - name
      - subject
      - updatedAt
    Throws:
      enum:
      - R
      - L
      type: string
    Tone:
      enum:
      - professional
      - friendly
      - confident
      type: string
    VerifyEmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 200
        token:
          type: string
          description: The token from the link.
          maxLength: 200
        code:
          type: string
          description: The code, as typed.
          maxLength: 200
      required:
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
