label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: do Reino Unido
    english: from the United Kingdom
  england:
    label: England
    target: de Inglaterra
    english: from England
  scotland:
    label: Scotland
    target: da Escócia
    english: from Scotland
  wales:
    label: Wales
    target: do País de Gales
    english: from Wales
  northern_ireland:
    label: Northern Ireland
    target: da Irlanda do Norte
    english: from Northern Ireland
  ireland:
    label: Ireland
    target: da Irlanda
    english: from Ireland
  united_states:
    label: United States
    target: dos Estados Unidos
    english: from the United States
  canada:
    label: Canada
    target: do Canadá
    english: from Canada
  australia:
    label: Australia
    target: da Austrália
    english: from Australia
  new_zealand:
    label: New Zealand
    target: da Nova Zelândia
    english: from New Zealand
  south_africa:
    label: South Africa
    target: da África do Sul
    english: from South Africa
  india:
    label: India
    target: da Índia
    english: from India
  pakistan:
    label: Pakistan
    target: do Paquistão
    english: from Pakistan
  nigeria:
    label: Nigeria
    target: da Nigéria
    english: from Nigeria
  singapore:
    label: Singapore
    target: de Singapura
    english: from Singapore
  malta:
    label: Malta
    target: de Malta
    english: from Malta
  spain:
    label: Spain
    target: de Espanha
    english: from Spain
  france:
    label: France
    target: de França
    english: from France
  germany:
    label: Germany
    target: da Alemanha
    english: from Germany
  italy:
    label: Italy
    target: de Itália
    english: from Italy
  netherlands:
    label: Netherlands
    target: dos Países Baixos
    english: from the Netherlands
  belgium:
    label: Belgium
    target: da Bélgica
    english: from Belgium
  switzerland:
    label: Switzerland
    target: da Suíça
    english: from Switzerland
  austria:
    label: Austria
    target: da Áustria
    english: from Austria
  sweden:
    label: Sweden
    target: da Suécia
    english: from Sweden
  norway:
    label: Norway
    target: da Noruega
    english: from Norway
  denmark:
    label: Denmark
    target: da Dinamarca
    english: from Denmark
  finland:
    label: Finland
    target: da Finlândia
    english: from Finland
  poland:
    label: Poland
    target: da Polónia
    english: from Poland
  czechia:
    label: Czechia
    target: da Chéquia
    english: from Czechia
  greece:
    label: Greece
    target: da Grécia
    english: from Greece
  turkey:
    label: Turkey
    target: da Turquia
    english: from Turkey
  ukraine:
    label: Ukraine
    target: da Ucrânia
    english: from Ukraine
  israel:
    label: Israel
    target: de Israel
    english: from Israel
  japan:
    label: Japan
    target: do Japão
    english: from Japan
  china:
    label: China
    target: da China
    english: from China
  south_korea:
    label: South Korea
    target: da Coreia do Sul
    english: from South Korea
  brazil:
    label: Brazil
    target: do Brasil
    english: from Brazil
  mexico:
    label: Mexico
    target: do México
    english: from Mexico
