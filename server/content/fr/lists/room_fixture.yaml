label: What
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: la climatisation
    pronunciation: lah klee-mah-tee-zah-syohn
    english: the air conditioning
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
  fan:
    label: Fan
    target: le ventilateur
    pronunciation: luh vahn-tee-lah-tuhr
    english: the fan
  fridge:
    label: Fridge
    target: le frigo
    pronunciation: luh free-goh
    english: the fridge
  hairdryer:
    label: Hairdryer
    target: le sèche-cheveux
    pronunciation: luh sehsh shuh-vuh
    english: the hairdryer
  heating:
    label: Heating
    target: le chauffage
    pronunciation: luh shoh-fahzh
    english: the heating
  kettle:
    label: Kettle
    target: la bouilloire
    pronunciation: lah booy-wahr
    english: the kettle
  lift:
    label: Lift
    target: l’ascenseur
    pronunciation: lah-sahn-suhr
    english: the lift
  light:
    label: Light
    target: la lumière
    pronunciation: lah lew-myehr
    english: the light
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
  socket:
    label: Socket
    target: la prise
    pronunciation: lah preez
    english: the socket
  tap:
    label: Tap
    target: le robinet
    pronunciation: luh roh-bee-neh
    english: the tap
  television:
    label: Television
    target: la télévision
    pronunciation: lah tay-lay-vee-zyohn
    english: the television
  toilet:
    label: Toilet flush
    target: la chasse d’eau
    pronunciation: lah shahs doh
    english: the toilet flush
  washing_machine:
    label: Washing machine
    target: la machine à laver
    pronunciation: lah mah-sheen ah lah-vay
    english: the washing machine
  wifi:
    label: Wi-Fi
    target: le wifi
    pronunciation: luh wee-fee
    english: the Wi-Fi
  remote_control:
    label: Remote control
    target: la télécommande
    pronunciation: lah tay-lay-koh-mahnd
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: la machine à café
    pronunciation: lah mah-sheen ah kah-fay
    english: the coffee machine
