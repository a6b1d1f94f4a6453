note: >-
  Go in the morning; fish stalls are often shut on Mondays. Greet the stallholder, ask before handling fruit, and check the price per kilo
  before anything is weighed. Bring cash. Haggling is for flea markets, not food.
sections:
  Choosing:
    what-will-it-be:
      speakerRole: staff
      target: O que vai ser hoje?
      english: What will it be today?
      responses:
        - target: Queria {food}.
          meaning: I’d like {food}.
          slots: {food: produce}
        - target: Estou só a dar uma volta.
          meaning: I’m just having a look round.
    want-to-taste:
      speakerRole: staff
      target: Quer provar? É muito doce!
      english: Would you like a taste? It’s very sweet!
      responses:
        - target: Quero. Quanto custa o quilo?
          meaning: Yes. How much is a kilo?
        - target: Não, obrigado.
          feminineForm: Não, obrigada.
          meaning: No, thank you.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Como se chama isto?
      english: What’s this called?
      responses:
        - target: São nêsperas.
          meaning: They’re loquats.
        - target: São grelos, para cozer.
          meaning: They’re turnip tops, for boiling.
    ask-in-season:
      intent: ask_in_season
      target: O que é que está na época?
      english: What’s in season?
      responses:
        - target: Agora, as cerejas.
          meaning: Cherries, right now.
        - target: As laranjas estão ótimas.
          meaning: The oranges are excellent.
    ask-taste:
      intent: ask_taste
      target: Posso provar?
      english: May I have a taste?
      responses:
        - target: Prove à vontade.
          meaning: Go ahead and taste.
        - target: Esse não posso abrir.
          meaning: I can’t open that one.
    ask-pick-own:
      intent: ask_pick_own
      target: Posso ser eu a escolher?
      english: May I pick them myself?
      responses:
        - target: Pode, tome um saco.
          meaning: Yes, take a bag.
        - target: Aponte, que eu tiro.
          meaning: Point, and I’ll get them.
    ask-ripe:
      intent: ask_ripe
      target: Estão maduros?
      english: Are they ripe?
      responses:
        - target: Estão no ponto.
          meaning: They’re just right.
        - target: É para comer hoje?
          meaning: Are they for today?
          answers:
            - target: Sim, para hoje.
              english: Yes, for today.
            - target: Para daqui a uns dias.
              english: For a few days’ time.
    ask-local-produce:
      intent: ask_local_produce
      target: É daqui da região?
      english: Is it from around here?
      responses:
        - target: É da minha horta.
          meaning: It’s from my own plot.
        - target: Não, vem de Espanha.
          meaning: No, it comes from Spain.
    ask-pasteurised:
      intent: ask_pasteurised
      target: É feito com leite pasteurizado?
      english: Is it made with pasteurised milk?
      responses:
        - target: É pasteurizado.
          meaning: It’s pasteurised.
        - target: É de leite cru.
          meaning: It’s made with raw milk.
        - target: Não sei, veja o rótulo.
          meaning: I don’t know; check the label.
    wild-or-farmed:
      target: O peixe é de mar ou de viveiro?
      english: Is the fish wild or farmed?
      responses:
        - target: De mar, veio hoje da lota.
          meaning: Wild; it came from the fish auction today.
        - target: Esse é de viveiro.
          meaning: That one is farmed.
  Buying:
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: A como é o quilo?
      english: How much is a kilo?
      responses:
        - target: Dois e cinquenta.
          meaning: Two fifty.
        - target: Isso vende-se ao molho.
          meaning: That’s sold by the bunch.
    buy-by-weight:
      intent: buy_by_weight
      target: Queria {weight} de {food}, por favor.
      english: I’d like {weight} of {food}, please.
      slots: {weight: weight, food: produce}
      responses:
        - target: Passa um pouco, pode ir?
          meaning: It’s a little over; is that all right?
          answers:
            - target: Pode ser.
              english: That’s fine.
            - target: Tire um pouco, por favor.
              english: Take a bit off, please.
        - target: Já não tenho tanto.
          meaning: I don’t have that much left.
    buy-by-count:
      intent: buy_by_count
      target: Queria {count} destes, por favor.
      english: I’d like {count} of these, please.
      slots: {count: number=3}
      responses:
        - target: Aqui tem.
          meaning: Here you are.
        - target: E que mais?
          meaning: And what else?
          answers:
            - target: É tudo, obrigado.
              feminineForm: É tudo, obrigada.
              english: That’s all, thank you.
            - target: Também queria {food}.
              english: I’d also like {food}.
              slots: {food: produce}
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Um bocadinho daquele queijo, por favor.
      english: A small piece of that cheese, please.
      responses:
        - target: Corto por aqui?
          meaning: Shall I cut it here?
          answers:
            - target: Assim está bem.
              english: That’s fine like that.
            - target: Menos, por favor.
              english: Less, please.
        - target: Esse só vendo inteiro.
          meaning: I only sell that one whole.
    ask-little-more:
      intent: ask_little_more
      target: Mais um bocadinho, por favor.
      english: A little more, please.
      responses:
        - target: Assim faz um quilo.
          meaning: That makes a kilo.
        - target: É tudo o que tenho.
          meaning: That’s all I have.
    ask-little-less:
      intent: ask_little_less
      target: Um bocadinho menos, por favor.
      english: A little less, please.
      responses:
        - target: Tiro estes dois.
          meaning: I’ll take these two off.
        - target: Assim fica meio quilo.
          meaning: That makes half a kilo.
    say-enough:
      intent: say_enough
      target: Chega, obrigado.
      feminineForm: Chega, obrigada.
      english: That’s enough, thank you.
      responses:
        - target: São três euros.
          meaning: That’s three euros.
        - target: Leva a salsa de oferta.
          meaning: The parsley is on the house.
    have-coins:
      speakerRole: staff
      target: Não tem trocado?
      english: Haven’t you got the right change?
      responses:
        - target: Vou ver.
          meaning: I’ll look.
        - target: Só tenho esta nota.
          meaning: I only have this note.
  Crafts:
    ask-handmade:
      intent: ask_handmade
      target: É feito à mão?
      english: Is it handmade?
      responses:
        - target: É, sou eu que faço.
          meaning: Yes, I make it myself.
        - target: Não, é de fábrica.
          meaning: No, it’s factory-made.
    offer-price:
      intent: offer_price
      target: Faz por {amount}?
      english: Would you take {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Está bem, leve lá.
          meaning: All right, take it.
        - target: Por esse preço não posso.
          meaning: I can’t at that price.
    say-too-expensive:
      intent: say_too_expensive
      target: É demasiado caro para mim.
      english: That’s too expensive for me.
      responses:
        - target: Tenho este, mais barato.
          meaning: I have this cheaper one.
        - target: Quanto quer dar?
          meaning: How much do you want to pay?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount}
            - target: Vou pensar.
              english: I’ll think about it.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Pode embalar para a viagem?
      english: Can you pack it for travelling?
      responses:
        - target: Embrulho bem em papel.
          meaning: I’ll wrap it well in paper.
        - target: Se for queijo, embalo a vácuo.
          meaning: If it’s cheese, I’ll vacuum-pack it.
