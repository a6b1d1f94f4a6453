label: Part
picker: choice
default: brakes
wordCategories: [car]
items:
  engine:
    label: Engine
    target: de motor
    english: the engine
  engine_oil:
    label: Engine oil
    target: de motorolie
    english: the engine oil
  coolant:
    label: Coolant
    target: de koelvloeistof
    english: the coolant
  car_battery:
    label: Car battery
    target: de accu
    english: the car battery
  tyre:
    label: Tyre
    target: de band
    english: the tyre
  spare_wheel:
    label: Spare wheel
    target: het reservewiel
    english: the spare wheel
  brakes:
    label: Brakes
    target: de remmen
    english: the brakes
  clutch:
    label: Clutch
    target: de koppeling
    english: the clutch
  gearbox:
    label: Gearbox
    target: de versnellingsbak
    english: the gearbox
  steering_wheel:
    label: Steering wheel
    target: het stuur
    english: the steering wheel
  headlight:
    label: Headlight
    target: de koplamp
    english: the headlight
  indicator:
    label: Indicator
    target: de richtingaanwijzer
    english: the indicator
  windscreen:
    label: Windscreen
    target: de voorruit
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: de ruitenwissers
    english: the windscreen wipers
  wing_mirror:
    label: Wing mirror
    target: de buitenspiegel
    english: the wing mirror
  bumper:
    label: Bumper
    target: de bumper
    english: the bumper
  bonnet:
    label: Bonnet
    target: de motorkap
    english: the bonnet
  car_boot:
    label: Car boot
    target: de kofferbak
    english: the car boot
  seat_belt:
    label: Seat belt
    target: de veiligheidsgordel
    english: the seat belt
  number_plate:
    label: Number plate
    target: de nummerplaat
    english: the number plate
