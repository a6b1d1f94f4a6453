label: Appliance
picker: choice
default: washing_machine
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: la climatisation
    pronunciation: lah klee-mah-tee-zah-syohn
    english: the air conditioning
  coffee_machine:
    label: Coffee machine
    target: la machine à café
    pronunciation: lah mah-sheen ah kah-fay
    english: the coffee machine
  cooker:
    label: Cooker
    target: la cuisinière
    pronunciation: lah kwee-zee-nyehr
    english: the cooker
  dishwasher:
    label: Dishwasher
    target: le lave-vaisselle
    pronunciation: luh lahv veh-sehl
    english: the dishwasher
  heating:
    label: Heating
    target: le chauffage
    pronunciation: luh shoh-fahzh
    english: the heating
  lock:
    label: Lock
    target: la serrure
    pronunciation: lah seh-rewr
    english: the lock
  microwave:
    label: Microwave
    target: le micro-ondes
    pronunciation: luh mee-kroh-ohnd
    english: the microwave
  oven:
    label: Oven
    target: le four
    pronunciation: luh foor
    english: the oven
  safe:
    label: Safe
    target: le coffre-fort
    pronunciation: luh kofr for
    english: the safe
  shower:
    label: Shower
    target: la douche
    pronunciation: lah doosh
    english: the shower
  television:
    label: Television
    target: la télévision
    pronunciation: lah tay-lay-vee-zyohn
    english: the television
  washing_machine:
    label: Washing machine
    target: la machine à laver
    pronunciation: lah mah-sheen ah lah-vay
    english: the washing machine
  water_heater:
    label: Water heater
    target: le chauffe-eau
    pronunciation: luh shohf oh
    english: the water heater
  remote_control:
    label: Remote control
    target: la télécommande
    pronunciation: lah tay-lay-koh-mahnd
    english: the remote control
