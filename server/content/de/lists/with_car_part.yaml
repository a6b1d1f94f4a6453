label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  brakes:
    label: Brakes
    target: den Bremsen
    english: the brakes
  car_battery:
    label: Car battery
    target: der Autobatterie
    english: the car battery
  clutch:
    label: Clutch
    target: der Kupplung
    english: the clutch
  windscreen:
    label: Windscreen
    target: der Windschutzscheibe
    english: the windscreen
  bumper:
    label: Bumper
    target: der Stoßstange
    english: the bumper
  bonnet:
    label: Bonnet
    target: der Motorhaube
    english: the bonnet
  engine:
    label: Engine
    target: dem Motor
    english: the engine
  engine_oil:
    label: Engine oil
    target: dem Motoröl
    english: the engine oil
  coolant:
    label: Coolant
    target: dem Kühlmittel
    english: the coolant
  spare_wheel:
    label: Spare wheel
    target: dem Ersatzrad
    english: the spare wheel
  gearbox:
    label: Gearbox
    target: dem Getriebe
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: dem Lenkrad
    english: the steering wheel
  tyre:
    label: Tyre
    target: einem Reifen
    english: a tyre
  headlight:
    label: Headlight
    target: einem Scheinwerfer
    english: a headlight
  indicator:
    label: Indicator
    target: einem Blinker
    english: an indicator
  wing_mirror:
    label: Wing mirror
    target: einem Außenspiegel
    english: a wing mirror
  seat_belt:
    label: Seat belt
    target: einem Sicherheitsgurt
    english: a seat belt
  windscreen_wipers:
    label: Windscreen wipers
    target: den Scheibenwischern
    english: the windscreen wipers
  warning_light:
    label: Warning light
    target: einer Warnleuchte
    english: a warning light
