label: Item
picker: choice
default: washing_machine
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: die Klimaanlage
    english: the air conditioning
  heating:
    label: Heating
    target: die Heizung
    english: the heating
  shower:
    label: Shower
    target: die Dusche
    english: the shower
  microwave:
    label: Microwave
    target: die Mikrowelle
    english: the microwave
  dishwasher:
    label: Dishwasher
    target: die Spülmaschine
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: die Waschmaschine
    english: the washing machine
  fan:
    label: Fan
    target: der Ventilator
    english: the fan
  fridge:
    label: Fridge
    target: der Kühlschrank
    english: the fridge
  cooker:
    label: Cooker
    target: der Herd
    english: the cooker
  oven:
    label: Oven
    target: der Backofen
    english: the oven
  television:
    label: Television
    target: der Fernseher
    english: the television
  safe:
    label: Safe
    target: der Safe
    english: the safe
  lock:
    label: Lock
    target: das Türschloss
    english: the lock
  iron:
    label: Iron
    target: das Bügeleisen
    english: the iron
  remote_control:
    label: Remote control
    target: die Fernbedienung
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: die Kaffeemaschine
    english: the coffee machine
