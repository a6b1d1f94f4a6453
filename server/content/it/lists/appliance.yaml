label: Item
picker: choice
default: washing_machine
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: l’aria condizionata
    english: the air conditioning
  heating:
    label: Heating
    target: il riscaldamento
    english: the heating
  shower:
    label: Shower
    target: la doccia
    english: the shower
  fan:
    label: Fan
    target: il ventilatore
    english: the fan
  fridge:
    label: Fridge
    target: il frigorifero
    english: the fridge
  cooker:
    label: Hob
    target: il piano cottura
    english: the hob
  oven:
    label: Oven
    target: il forno
    english: the oven
  microwave:
    label: Microwave
    target: il microonde
    english: the microwave
  kettle:
    label: Kettle
    target: il bollitore
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: la lavastoviglie
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: la lavatrice
    english: the washing machine
  television:
    label: Television
    target: il televisore
    english: the television
  safe:
    label: Safe
    target: la cassaforte
    english: the safe
  lock:
    label: Lock
    target: la serratura
    english: the lock
  boiler:
    label: Boiler
    target: la caldaia
    english: the boiler
  coffee_machine:
    label: Coffee machine
    target: la macchina del caffè
    english: the coffee machine
  wi_fi:
    label: Wi-Fi
    target: il wifi
    english: the Wi-Fi
  remote_control:
    label: Remote control
    target: il telecomando
    english: the remote control
  lift:
    label: Lift
    target: l’ascensore
    english: the lift
