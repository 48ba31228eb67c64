version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - rowserrcheck
    - sqlclosecheck
    - unconvert
  exclusions:
    presets:
      - std-error-handling
    paths:
      - internal/httpapi/openapi
    rules:
      - path: _test\.go$
        linters: [depguard]
  settings:
    # A package imports only from earlier layers: each rule denies its own layer and the later ones.
    # A rule's files are the layer's top-level packages, so a subpackage may import its parent.
    depguard:
      rules:
        production:
          list-mode: lax
          files: ['**/server/{cmd/server,internal}/**']
          deny:
            - { pkg: temquadra/server/dev, desc: production code must not link development code }
        layer-1:
          list-mode: lax
          files:
            - '**/internal/{apperror,brazil,clock,config,database,geocode,mail,objectstore,ratelimit,timerange}/*.go'
          deny:
            - pkg: temquadra/server/internal/
          # The exception: these three are the base of the first layer.
          allow:
            - temquadra/server/internal/apperror
            - temquadra/server/internal/clock
            - temquadra/server/internal/database
        layer-2:
          list-mode: lax
          files:
            - '**/internal/{account,payment,realtime}/*.go'
          deny:
            - pkg: temquadra/server/internal/account$
            - pkg: temquadra/server/internal/payment$
            - pkg: temquadra/server/internal/realtime$
            - pkg: temquadra/server/internal/identity$
            - pkg: temquadra/server/internal/notification$
            - pkg: temquadra/server/internal/payout$
            - pkg: temquadra/server/internal/support$
            - pkg: temquadra/server/internal/venue$
            - pkg: temquadra/server/internal/checkout$
            - pkg: temquadra/server/internal/schedule$
            - pkg: temquadra/server/internal/booking$
            - pkg: temquadra/server/internal/search$
            - pkg: temquadra/server/internal/subscription$
            - pkg: temquadra/server/internal/class$
            - pkg: temquadra/server/internal/plan$
            - pkg: temquadra/server/internal/reminder$
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-3:
          list-mode: lax
          files:
            - '**/internal/{identity,notification,payout,support}/*.go'
            - '**/internal/payment/pagarme/*.go'
          deny:
            - pkg: temquadra/server/internal/identity$
            - pkg: temquadra/server/internal/notification$
            - pkg: temquadra/server/internal/payout$
            - pkg: temquadra/server/internal/support$
            - pkg: temquadra/server/internal/venue$
            - pkg: temquadra/server/internal/checkout$
            - pkg: temquadra/server/internal/schedule$
            - pkg: temquadra/server/internal/booking$
            - pkg: temquadra/server/internal/search$
            - pkg: temquadra/server/internal/subscription$
            - pkg: temquadra/server/internal/class$
            - pkg: temquadra/server/internal/plan$
            - pkg: temquadra/server/internal/reminder$
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-4:
          list-mode: lax
          files:
            - '**/internal/venue/*.go'
          deny:
            - pkg: temquadra/server/internal/venue$
            - pkg: temquadra/server/internal/checkout$
            - pkg: temquadra/server/internal/schedule$
            - pkg: temquadra/server/internal/booking$
            - pkg: temquadra/server/internal/search$
            - pkg: temquadra/server/internal/subscription$
            - pkg: temquadra/server/internal/class$
            - pkg: temquadra/server/internal/plan$
            - pkg: temquadra/server/internal/reminder$
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-5:
          list-mode: lax
          files:
            - '**/internal/{checkout,schedule}/*.go'
          deny:
            - pkg: temquadra/server/internal/checkout$
            - pkg: temquadra/server/internal/schedule$
            - pkg: temquadra/server/internal/booking$
            - pkg: temquadra/server/internal/search$
            - pkg: temquadra/server/internal/subscription$
            - pkg: temquadra/server/internal/class$
            - pkg: temquadra/server/internal/plan$
            - pkg: temquadra/server/internal/reminder$
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-6:
          list-mode: lax
          files:
            - '**/internal/{booking,search,subscription}/*.go'
          deny:
            - pkg: temquadra/server/internal/booking$
            - pkg: temquadra/server/internal/search$
            - pkg: temquadra/server/internal/subscription$
            - pkg: temquadra/server/internal/class$
            - pkg: temquadra/server/internal/plan$
            - pkg: temquadra/server/internal/reminder$
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-7:
          list-mode: lax
          files:
            - '**/internal/{class,plan,reminder}/*.go'
          deny:
            - pkg: temquadra/server/internal/class$
            - pkg: temquadra/server/internal/plan$
            - pkg: temquadra/server/internal/reminder$
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-8:
          list-mode: lax
          files:
            - '**/internal/{dashboard,privacy,settlement,venueadmin}/*.go'
          deny:
            - pkg: temquadra/server/internal/dashboard$
            - pkg: temquadra/server/internal/privacy$
            - pkg: temquadra/server/internal/settlement$
            - pkg: temquadra/server/internal/venueadmin$
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
        layer-9:
          list-mode: lax
          files:
            - '**/internal/{httpapi,jobs}/*.go'
          deny:
            - pkg: temquadra/server/internal/httpapi$
            - pkg: temquadra/server/internal/jobs$
            - pkg: temquadra/server/internal/app$
