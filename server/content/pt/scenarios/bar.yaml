note: >-
  Say “Boa noite” and order at the bar unless someone comes to your table. A small draught beer is “uma imperial” in Lisbon and the south,
  and “um fino” in the north. If you are handed a consumption card, keep it: you need it to pay and leave.
sections:
  Arriving:
    may-see-id:
      speakerRole: staff
      target: Posso ver a sua identificação?
      english: May I see your ID?
      responses:
        - target: Aqui tem o passaporte.
          meaning: Here’s my passport.
        - target: Deixei-a no hotel.
          meaning: I left it at the hotel.
    entry-charge:
      answerInput: price
      target: Paga-se entrada?
      english: Is there an entry charge?
      responses:
        - target: Hoje a entrada é livre.
          meaning: Entry is free tonight.
        - target: Dez euros, com uma bebida.
          meaning: Ten euros, with one drink.
    minimum-spend:
      target: Há consumo mínimo?
      english: Is there a minimum spend?
      responses:
        - target: Uma bebida por pessoa.
          meaning: One drink each.
        - target: Só depois da meia-noite.
          meaning: Only after midnight.
    keep-card-pay-way:
      speakerRole: staff
      target: Guarde o cartão, paga à saída.
      english: Keep the card; you pay on the way out.
      responses:
        - target: Está bem, obrigado.
          feminineForm: Está bem, obrigada.
          meaning: All right, thank you.
        - target: E se o perder?
          meaning: What if I lose it?
    stay-bar:
      target: Podemos ficar ao balcão?
      english: Can we stay at the bar?
      responses:
        - target: Puxem um banco.
          meaning: Pull up a stool.
        - target: Há mesas lá em cima.
          meaning: There are tables upstairs.
    where-leave-coat:
      target: Onde posso deixar o casaco?
      english: Where can I leave my coat?
      responses:
        - target: No bengaleiro.
          meaning: In the cloakroom.
        - target: É melhor ficar com ele.
          meaning: Better keep it with you.
    how-late-open:
      answerInput: time
      target: Até que horas estão abertos?
      english: How late are you open?
      responses:
        - target: Até às duas.
          meaning: Until two.
        - target: Estamos quase a fechar.
          meaning: We’re about to close.
  Ordering:
    what-drinking:
      speakerRole: staff
      target: O que vão beber?
      english: What are you drinking?
      responses:
        - target: Duas cervejas, por favor.
          meaning: Two beers, please.
        - target: Podemos ver a lista?
          meaning: Can we see the list?
    make-white-port-tonic:
      target: Faz um porto tónico?
      english: Can you make a white port and tonic?
      responses:
        - target: Com hortelã?
          meaning: With mint?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: Acabou o porto branco.
          meaning: We’re out of white port.
    sangria-by-glass-jug:
      target: A sangria é a copo ou a jarro?
      english: Is the sangria by the glass or the jug?
      responses:
        - target: Só a jarro.
          meaning: Only by the jug.
        - target: Como preferir.
          meaning: As you prefer.
    try-portuguese-liqueur:
      target: Queria provar um licor português.
      english: I’d like to try a Portuguese liqueur.
      responses:
        - target: Prove a amêndoa amarga.
          meaning: Try the bitter almond.
        - target: Gosta de ginja?
          meaning: Do you like sour cherry?
          answers:
            - target: Gosto.
              english: I do.
            - target: Nunca provei.
              english: I’ve never tried it.
    ice-lemon:
      speakerRole: staff
      target: Com gelo e limão?
      english: With ice and lemon?
      responses:
        - target: Só gelo.
          meaning: Just ice.
        - target: Sem nada.
          meaning: Neat.
    what-alcohol-free:
      intent: ask_alcohol_free
      target: O que tem sem álcool?
      english: What do you have that’s alcohol-free?
      responses:
        - target: Cerveja sem álcool e sumos.
          meaning: Alcohol-free beer and juices.
        - target: Faço-lhe uma limonada.
          meaning: I’ll make you a lemonade.
    make-weaker:
      target: Pode fazer mais fraco?
      english: Can you make it weaker?
      responses:
        - target: Ponho meia medida.
          meaning: I’ll use a half measure.
        - target: Já está feito, quer mais gelo?
          meaning: It’s already made; would you like more ice?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    what-house-drink:
      target: Qual é a bebida da casa?
      english: What’s the house drink?
      responses:
        - target: A caipirinha.
          meaning: The caipirinha.
        - target: Gosta de coisas doces?
          meaning: Do you like sweet things?
          answers:
            - target: Gosto.
              english: I do.
            - target: Prefiro algo seco.
              english: I prefer something dry.
    sparkling-water-lemon:
      target: Uma água com gás e limão.
      english: A sparkling water with lemon.
      responses:
        - target: Pode ser das Pedras?
          meaning: Is Pedras all right?
          answers:
            - target: Pode ser.
              english: That’s fine.
            - target: Tem outra?
              english: Do you have another?
        - target: Quer gelo?
          meaning: Do you want ice?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    order-without-ice:
      intent: order_without_ice
      target: Sem gelo, por favor.
      english: No ice, please.
      responses:
        - target: Com certeza.
          meaning: Certainly.
        - target: E limão, quer?
          meaning: And would you like lemon?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
  Beer and wine:
    order-beers:
      intent: order_beers
      target: '{beers}, por favor.'
      english: '{beers}, please.'
      slots: {beers: beer_count}
      responses:
        - target: De pressão ou de garrafa?
          meaning: Draught or bottled?
          answers:
            - target: De pressão.
              english: Draught.
            - target: De garrafa.
              english: Bottled.
        - target: É para já.
          meaning: Coming up.
    small-draught-beer-lisbon:
      target: Uma imperial, se faz favor.
      english: A small draught beer, please (Lisbon and south).
      responses:
        - target: Branca ou preta?
          meaning: Lager or dark?
          answers:
            - target: Branca.
              english: Lager.
            - target: Preta.
              english: Dark.
        - target: Só temos de garrafa.
          meaning: We only have bottles.
    two-small-draught-beers:
      target: Dois finos, por favor.
      english: Two small draught beers, please (north).
      responses:
        - target: Saem já, fresquinhos.
          meaning: Coming up, nice and cold.
        - target: Estou a mudar o barril.
          meaning: I’m changing the barrel.
    large-beer:
      target: Para mim, uma caneca.
      english: A large beer for me.
      responses:
        - target: De meio litro?
          meaning: Half a litre?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Mais pequena, se tiver.
              english: Smaller, if you have one.
        - target: Só temos copos pequenos.
          meaning: We only have small glasses.
    craft-beer:
      target: Tem cerveja artesanal?
      english: Do you have craft beer?
      responses:
        - target: Temos uma daqui da zona.
          meaning: We have a local one.
        - target: Não, só a normal.
          meaning: No, just the regular.
    glass-vinho-verde:
      target: Um copo de vinho verde.
      english: A glass of vinho verde.
      responses:
        - target: Mais seco ou mais doce?
          meaning: Drier or sweeter?
          answers:
            - target: Mais seco.
              english: Drier.
            - target: Mais doce.
              english: Sweeter.
        - target: Esse só à garrafa.
          meaning: That’s by the bottle only.
    which-reds-open:
      target: Que tintos tem abertos?
      english: Which reds do you have open?
      responses:
        - target: Um Douro e um Dão.
          meaning: A Douro and a Dão.
        - target: Abro o que quiser.
          meaning: I’ll open whichever you like.
    ask-local-beer:
      intent: ask_local_beer
      target: Tem alguma cerveja da região?
      english: Do you have a local beer?
      responses:
        - target: Temos uma artesanal, feita cá.
          meaning: We have a craft one, brewed here.
        - target: Só as marcas nacionais.
          meaning: Only the national brands.
    order-red-wine:
      intent: order_red_wine
      target: Um copo de vinho tinto, por favor.
      english: A glass of red wine, please.
      responses:
        - target: Douro ou Alentejo?
          meaning: Douro or Alentejo?
          answers:
            - target: Douro.
              english: Douro.
            - target: Alentejo.
              english: Alentejo.
        - target: A copo, só o da casa.
          meaning: Only the house wine by the glass.
    order-white-wine:
      intent: order_white_wine
      target: Um copo de vinho branco, por favor.
      english: A glass of white wine, please.
      responses:
        - target: Verde ou maduro?
          meaning: Vinho verde or regular white?
          answers:
            - target: Verde.
              english: Vinho verde.
            - target: Maduro.
              english: Regular white.
        - target: Está bem fresquinho.
          meaning: It’s nicely chilled.
  Snacks:
    anything-nibble:
      intent: ask_bar_snacks
      target: Há alguma coisa para petiscar?
      english: Is there anything to nibble?
      responses:
        - target: Queijo e chouriço assado.
          meaning: Cheese and grilled chouriço.
        - target: A cozinha já fechou.
          meaning: The kitchen has closed.
    lupin-beans:
      target: Arranja-nos uns tremoços?
      english: Could we have some lupin beans?
      responses:
        - target: São oferta da casa.
          meaning: They’re on the house.
        - target: Só tenho amendoins.
          meaning: I only have peanuts.
    steak-sandwich:
      target: Um prego no pão, por favor.
      english: A steak sandwich, please.
      responses:
        - target: Com mostarda?
          meaning: With mustard?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: A esta hora, só tostas.
          meaning: Only toasties at this hour.
  During the evening:
    another-round:
      speakerRole: staff
      target: Mais uma rodada?
      english: Another round?
      responses:
        - target: Sim, o mesmo.
          meaning: Yes, the same.
        - target: Ficamos por aqui.
          meaning: We’ll stop there.
    live-music-tonight:
      target: Hoje há música ao vivo?
      english: Is there live music tonight?
      responses:
        - target: Começa às onze.
          meaning: It starts at eleven.
        - target: Só à sexta.
          meaning: Only on Fridays.
    showing-match:
      target: Vão passar o jogo?
      english: Are you showing the match?
      responses:
        - target: No ecrã grande.
          meaning: On the big screen.
        - target: Não temos esse canal.
          meaning: We don’t have that channel.
    take-drink-outside:
      target: Posso levar o copo para a rua?
      english: Can I take my drink outside?
      responses:
        - target: Só em copo de plástico.
          meaning: Only in a plastic cup.
        - target: A esta hora já não.
          meaning: Not at this hour.
    where-smoke:
      intent: ask_smoking_area
      target: Onde se pode fumar?
      english: Where can I smoke?
      responses:
        - target: Só lá fora.
          meaning: Only outside.
        - target: No terraço.
          meaning: On the terrace.
    may-take-chair:
      target: Posso tirar esta cadeira?
      english: May I take this chair?
      responses:
        - target: Força, leve.
          meaning: Go ahead, take it.
        - target: Está ocupada.
          meaning: It’s taken.
    cheers-to-us:
      intent: make_toast
      target: À nossa!
      english: Cheers, to us!
      responses:
        - target: Saúde!
          meaning: Good health!
        - target: E boas férias!
          meaning: And happy holidays!
    order-same-again:
      intent: order_same_again
      target: O mesmo outra vez, por favor.
      english: The same again, please.
      responses:
        - target: Sai já.
          meaning: Coming right up.
        - target: O bar já fechou.
          meaning: The bar has closed.
  Paying:
    this-round-is-on:
      intent: offer_round
      target: Esta rodada pago eu.
      english: This round is on me.
      responses:
        - target: São doze euros.
          meaning: That’s twelve euros.
        - target: Então a próxima é minha.
          meaning: Then the next is mine.
    pay-everything-end:
      target: Posso pagar tudo no fim?
      english: Can I pay for everything at the end?
      responses:
        - target: Pode, eu aponto.
          meaning: Yes, I’ll keep a tab.
        - target: Paga-se ao pedir.
          meaning: You pay as you order.
    closing-last-orders:
      speakerRole: staff
      target: Vamos fechar, é a última.
      english: We’re closing; last orders.
      responses:
        - target: Então mais uma.
          meaning: One more, then.
        - target: Já vamos embora.
          meaning: We’re just leaving.
    refund-cup-deposit:
      target: Devolvem o dinheiro do copo?
      english: Do you refund the cup deposit?
      responses:
        - target: Sim, entregue aqui.
          meaning: Yes, hand it in here.
        - target: Não, o copo fica para si.
          meaning: No, the cup is yours.
  Problems:
    lost-drinks-card:
      target: Perdi o cartão de consumo.
      english: I’ve lost my drinks card.
      responses:
        - target: Lembra-se do número?
          meaning: Do you remember the number?
          answers:
            - target: Não me lembro.
              english: I can’t remember.
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Tem de falar com o gerente.
          meaning: You’ll have to speak to the manager.
    person-bothering:
      intent: report_harassment
      target: Aquela pessoa está a incomodar-me.
      english: That person is bothering me.
      responses:
        - target: Vou chamar o segurança.
          meaning: I’ll call security.
        - target: Fique aqui ao pé de nós.
          meaning: Stay here by us.
    think-drink-has-been:
      intent: report_spiked_drink
      target: Acho que puseram algo na minha bebida.
      english: I think my drink has been spiked.
      responses:
        - target: Não beba mais, vou pedir ajuda.
          meaning: Don’t drink any more, I’ll get help.
        - target: Vou chamar uma ambulância.
          meaning: I’m calling an ambulance.
    call-taxi:
      target: Pode chamar-me um táxi?
      english: Can you call me a taxi?
      responses:
        - target: Para onde vai?
          meaning: Where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Para {address}.
              english: To {address}.
              slots: {address: address}
        - target: Há uma praça na esquina.
          meaning: There’s a rank on the corner.
