label: Country
picker: choice
default: united_kingdom
items:
  united_kingdom:
    label: United Kingdom
    target: para o Reino Unido
    english: to the United Kingdom
  england:
    label: England
    target: para Inglaterra
    english: to England
  scotland:
    label: Scotland
    target: para a Escócia
    english: to Scotland
  wales:
    label: Wales
    target: para o País de Gales
    english: to Wales
  northern_ireland:
    label: Northern Ireland
    target: para a Irlanda do Norte
    english: to Northern Ireland
  ireland:
    label: Ireland
    target: para a Irlanda
    english: to Ireland
  united_states:
    label: United States
    target: para os Estados Unidos
    english: to the United States
  canada:
    label: Canada
    target: para o Canadá
    english: to Canada
  australia:
    label: Australia
    target: para a Austrália
    english: to Australia
  new_zealand:
    label: New Zealand
    target: para a Nova Zelândia
    english: to New Zealand
  south_africa:
    label: South Africa
    target: para a África do Sul
    english: to South Africa
  india:
    label: India
    target: para a Índia
    english: to India
  pakistan:
    label: Pakistan
    target: para o Paquistão
    english: to Pakistan
  nigeria:
    label: Nigeria
    target: para a Nigéria
    english: to Nigeria
  singapore:
    label: Singapore
    target: para Singapura
    english: to Singapore
  malta:
    label: Malta
    target: para Malta
    english: to Malta
  spain:
    label: Spain
    target: para Espanha
    english: to Spain
  france:
    label: France
    target: para França
    english: to France
  germany:
    label: Germany
    target: para a Alemanha
    english: to Germany
  italy:
    label: Italy
    target: para Itália
    english: to Italy
  netherlands:
    label: Netherlands
    target: para os Países Baixos
    english: to the Netherlands
  belgium:
    label: Belgium
    target: para a Bélgica
    english: to Belgium
  switzerland:
    label: Switzerland
    target: para a Suíça
    english: to Switzerland
  austria:
    label: Austria
    target: para a Áustria
    english: to Austria
  sweden:
    label: Sweden
    target: para a Suécia
    english: to Sweden
  norway:
    label: Norway
    target: para a Noruega
    english: to Norway
  denmark:
    label: Denmark
    target: para a Dinamarca
    english: to Denmark
  finland:
    label: Finland
    target: para a Finlândia
    english: to Finland
  poland:
    label: Poland
    target: para a Polónia
    english: to Poland
  czechia:
    label: Czechia
    target: para a Chéquia
    english: to Czechia
  greece:
    label: Greece
    target: para a Grécia
    english: to Greece
  turkey:
    label: Turkey
    target: para a Turquia
    english: to Turkey
  ukraine:
    label: Ukraine
    target: para a Ucrânia
    english: to Ukraine
  israel:
    label: Israel
    target: para Israel
    english: to Israel
  japan:
    label: Japan
    target: para o Japão
    english: to Japan
  china:
    label: China
    target: para a China
    english: to China
  south_korea:
    label: South Korea
    target: para a Coreia do Sul
    english: to South Korea
  brazil:
    label: Brazil
    target: para o Brasil
    english: to Brazil
  mexico:
    label: Mexico
    target: para o México
    english: to Mexico
