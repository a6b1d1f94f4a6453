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
    target: een band
    english: a tyre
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
    target: een koplamp
    english: a headlight
  indicator:
    target: een richtingaanwijzer
    english: an indicator
  windscreen:
    label: Windscreen
    target: de voorruit
    english: the windscreen
  windscreen_wipers:
    label: Windscreen wipers
    target: de ruitenwissers
    english: the windscreen wipers
  wing_mirror:
    target: een buitenspiegel
    english: a wing mirror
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
    english: the boot
  seat_belt:
    target: een veiligheidsgordel
    english: a seat belt
  number_plate:
    label: Number plate
    target: de nummerplaat
    english: the number plate
  warning_light:
    label: Warning light
    target: een waarschuwingslampje
    english: a warning light
  car_key:
    label: Car key
    target: de autosleutel
    english: the car key
