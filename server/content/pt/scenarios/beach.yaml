note: >-
  Greet the lifeguard, the “nadador-salvador”, and check the flag: green allows swimming, yellow means no swimming, red means stay out, and
  chequered means unguarded for now. The Atlantic is cold, with strong currents. Keep well away from the foot and edge of cliffs.
sections:
  Arriving:
    which-way-down-beach:
      isWidgetEligible: true
      target: Por onde se desce para a praia?
      english: Which way down to the beach?
      responses:
        - target: Pelo passadiço.
          meaning: Along the boardwalk.
        - target: Por aquelas escadas.
          meaning: Down those steps.
    how-much-shade-two:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Quanto custa um toldo com duas espreguiçadeiras?
      english: How much is a shade with two loungers?
      responses:
        - target: Vinte euros o dia.
          meaning: Twenty euros a day.
        - target: Já estão todos alugados.
          meaning: They’re all taken.
    all-day-just-afternoon:
      speakerRole: staff
      target: É o dia todo ou só a tarde?
      english: All day or just the afternoon?
      responses:
        - target: O dia todo.
          meaning: All day.
        - target: Só a tarde.
          meaning: Just the afternoon.
    put-parasol-here:
      target: Posso pôr aqui o meu chapéu de sol?
      english: Can I put my parasol here?
      responses:
        - target: Pode, à vontade.
          meaning: Yes, feel free.
        - target: Aqui é zona concessionada, só depois da placa.
          meaning: This area is for hired shades; only past the sign.
    hire-out-windbreaks:
      target: Alugam para-ventos?
      english: Do you hire out windbreaks?
      responses:
        - target: Vem com a barraca.
          meaning: One comes with the beach tent.
        - target: Há à venda naquela loja.
          meaning: They sell them in that shop.
    dogs-allowed-sand:
      target: São permitidos cães na areia?
      english: Are dogs allowed on the sand?
      responses:
        - target: Só fora da época balnear.
          meaning: Only outside the bathing season.
        - target: Nesta praia, não.
          meaning: Not on this beach.
    beach-wheelchair:
      target: Há cadeira anfíbia?
      english: Is there a beach wheelchair?
      responses:
        - target: Há, nós ajudamos a entrar.
          meaning: Yes, we’ll help you in.
        - target: Só em julho e agosto.
          meaning: Only in July and August.
  In the water:
    beach-lifeguards:
      intent: ask_lifeguard
      isKeyPhrase: true
      isWidgetEligible: true
      target: A praia é vigiada?
      english: Does the beach have lifeguards?
      responses:
        - target: Até às sete.
          meaning: Until seven.
        - target: Nesta altura do ano, não.
          meaning: Not at this time of year.
    swim-today:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Hoje pode-se nadar?
      english: Can we swim today?
      responses:
        - target: Pode, entre as bandeiras.
          meaning: Yes, between the flags.
        - target: A bandeira está amarela, só pode molhar os pés.
          meaning: The flag is yellow; you can only paddle.
        - target: Está vermelha, ninguém entra.
          meaning: It’s red; nobody goes in.
    strong-currents:
      isKeyPhrase: true
      target: Há correntes fortes?
      english: Are there strong currents?
      responses:
        - target: Há um agueiro ali, evite.
          meaning: There’s a rip current there; avoid it.
        - target: Hoje o mar está calmo.
          meaning: The sea is calm today.
    tide-coming-going-out:
      target: A maré está a subir ou a descer?
      english: Is the tide coming in or going out?
      responses:
        - target: A subir, puxe a toalha para trás.
          meaning: Coming in; move your towel back.
        - target: A descer até às quatro.
          meaning: Going out until four.
    water-very-cold:
      target: A água está muito fria?
      english: Is the water very cold?
      responses:
        - target: Está gelada!
          meaning: It’s freezing!
        - target: Custa a entrar, depois está boa.
          meaning: Hard to get in, then it’s nice.
    where-best-children:
      target: Onde é melhor para as crianças?
      english: Where’s best for children?
      responses:
        - target: Aqui em frente ao posto.
          meaning: Here in front of the lifeguard post.
        - target: Hoje, só na areia.
          meaning: Only on the sand today.
    hire-board-wetsuit:
      target: Queria alugar prancha e fato.
      english: I’d like to hire a board and wetsuit.
      responses:
        - target: Já fez surf?
          meaning: Have you surfed before?
          answers:
            - target: Já, algumas vezes.
              english: Yes, a few times.
            - target: É a primeira vez.
              english: It’s my first time.
        - target: Hoje o mar está grande demais.
          meaning: The surf is too big today.
    get-out-water:
      speakerRole: staff
      target: Saia da água, por favor!
      english: Get out of the water, please!
      responses:
        - target: Já estou a sair.
          meaning: I’m getting out.
        - target: O que se passa?
          meaning: What’s going on?
    move-away-from-cliff:
      speakerRole: staff
      target: Afaste-se da arriba, podem cair pedras.
      english: Move away from the cliff; rocks may fall.
      responses:
        - target: Vamos já mudar.
          meaning: We’ll move now.
        - target: Ali já é seguro?
          meaning: Is it safe over there?
  On the sand:
    get-doughnuts:
      speakerRole: staff
      target: Olha a bola de Berlim!
      english: Get your doughnuts!
      responses:
        - target: Duas sem creme!
          meaning: Two without custard!
        - target: Quanto é cada?
          meaning: How much each?
    are-there-showers:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Há chuveiros?
      english: Are there showers?
      responses:
        - target: Ao pé do bar.
          meaning: By the bar.
        - target: Só para os pés.
          meaning: Only for feet.
    watch-things-minute:
      intent: ask_watch_belongings
      target: Pode olhar pelas minhas coisas um minuto?
      english: Would you watch my things for a minute?
      responses:
        - target: Vá à vontade.
          meaning: Go on, don’t worry.
        - target: Desculpe, estou de saída.
          meaning: Sorry, I’m just leaving.
  Problems:
    stepped-weever-fish:
      target: Pisei um peixe-aranha.
      english: I’ve stepped on a weever fish.
      responses:
        - target: Venha ao posto pôr o pé em água quente.
          meaning: Come to the post and soak your foot in hot water.
        - target: Ficou algum espinho?
          meaning: Is there a spine left in?
          answers:
            - target: Acho que sim.
              english: I think so.
            - target: Acho que não.
              english: I don’t think so.
    jellyfish-stung:
      intent: report_jellyfish_sting
      target: Uma alforreca picou-me.
      english: A jellyfish stung me.
      responses:
        - target: Não esfregue, lave com água do mar.
          meaning: Don’t rub; rinse with seawater.
        - target: Sente falta de ar?
          meaning: Are you short of breath?
          answers:
            - target: Sim, chame uma ambulância!
              english: Yes, call an ambulance!
            - target: Respiro bem, só arde.
              english: I’m breathing fine; it just stings.
    cant-see-son:
      target: Não vejo o meu filho.
      english: I can’t see my son.
      responses:
        - target: Estava na água?
          meaning: Was he in the water?
          answers:
            - target: Sim, estava na água!
              english: Yes, he was in the water!
            - target: Estava na areia.
              english: He was on the sand.
            - target: Não sei.
              english: I don’t know.
        - target: De que cor são os calções?
          meaning: What colour are his shorts?
          answers:
            - target: São {colour}.
              english: They’re {colour}.
              slots: {colour: colour_description}
            - target: Não me lembro.
              english: I can’t remember.
