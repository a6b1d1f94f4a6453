label: To
picker: choice
default: island
typed:
  target: a {text}
  english: to {text}
items:
  island:
    label: The island
    target: a la isla
    english: to the island
  palma:
    label: Palma
    target: a Palma
    english: to Palma
  ibiza:
    label: Ibiza
    target: a Ibiza
    english: to Ibiza
  formentera:
    label: Formentera
    target: a Formentera
    english: to Formentera
  menorca:
    label: Menorca
    target: a Menorca
    english: to Menorca
  tabarca:
    label: Tabarca
    target: a Tabarca
    english: to Tabarca
  tenerife:
    label: Tenerife
    target: a Tenerife
    english: to Tenerife
  gran_canaria:
    label: Gran Canaria
    target: a Gran Canaria
    english: to Gran Canaria
  la_gomera:
    label: La Gomera
    target: a La Gomera
    english: to La Gomera
  lanzarote:
    label: Lanzarote
    target: a Lanzarote
    english: to Lanzarote
  fuerteventura:
    label: Fuerteventura
    target: a Fuerteventura
    english: to Fuerteventura
  ceuta:
    label: Ceuta
    target: a Ceuta
    english: to Ceuta
  tangier:
    label: Tangier
    target: a Tánger
    english: to Tangier
  cadiz:
    label: Cádiz
    target: a Cádiz
    english: to Cádiz
  barcelona:
    label: Barcelona
    target: a Barcelona
    english: to Barcelona
  valencia:
    label: Valencia
    target: a Valencia
    english: to Valencia
  cies_islands:
    label: The Cíes Islands
    target: a las islas Cíes
    english: to the Cíes Islands
