label: To
picker: choice
default: capri
typed:
  target: a {text}
  english: to {text}
items:
  capri:
    label: Capri
    target: a Capri
    english: to Capri
  ischia:
    label: Ischia
    target: a Ischia
    english: to Ischia
  procida:
    label: Procida
    target: a Procida
    english: to Procida
  sorrento:
    label: Sorrento
    target: a Sorrento
    english: to Sorrento
  positano:
    label: Positano
    target: a Positano
    english: to Positano
  amalfi:
    label: Amalfi
    target: ad Amalfi
    english: to Amalfi
  naples:
    label: Naples
    target: a Napoli
    english: to Naples
  murano:
    label: Murano
    target: a Murano
    english: to Murano
  burano:
    label: Burano
    target: a Burano
    english: to Burano
  lido:
    label: Lido
    target: al Lido
    english: to the Lido
  st_marks:
    label: St Mark’s
    target: a San Marco
    english: to St Mark’s
  bellagio:
    label: Bellagio
    target: a Bellagio
    english: to Bellagio
  varenna:
    label: Varenna
    target: a Varenna
    english: to Varenna
  como:
    label: Como
    target: a Como
    english: to Como
  portofino:
    label: Portofino
    target: a Portofino
    english: to Portofino
  lipari:
    label: Lipari
    target: a Lipari
    english: to Lipari
  gandria:
    label: Gandria
    target: a Gandria
    english: to Gandria
  morcote:
    label: Morcote
    target: a Morcote
    english: to Morcote
  lugano:
    label: Lugano
    target: a Lugano
    english: to Lugano
  island:
    label: Island
    target: all’isola
    english: to the island
