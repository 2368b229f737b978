openapi: 3.1.0
info:
  title: Leadoff API
  version: 1.0.0
paths:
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
components:
  schemas:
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
    Division:
      enum:
      - D1
      - D2
      - D3
      - NAIA
      - JUCO
      type: string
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
          $ref: '#/components/schemas/StatPosition'
        class:
          $ref: '#/components/schemas/ClassYear'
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
        email:
          type: string
          format: email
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
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
