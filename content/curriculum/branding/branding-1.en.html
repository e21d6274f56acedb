<p>
  Ask ten designers for a café logo and you will get a great many cups and beans. Those say that the business
  is a café, but not which café. A logo identifies its owner among others of the same kind, and you cannot
  draw the difference until you know what it is.
</p>
<h2>Write a positioning sentence</h2>
<p>
  Positioning is what a brand wants to stand for in people’s minds. Answer four questions: who is it for, what
  does it offer, how does it differ from the alternative, and what proves it? Then combine the answers:
  “Warraq is a bookshop for neighbours who do not know what to read next, where the owner recommends books she
  has read herself.”
</p>
<p>
  Test the sentence by inserting a competitor’s name. If it stays true, keep looking. Everyone claims quality,
  trust and excellence, and no drawing comes out of them. Visit the business, watch what the staff do and
  listen to how customers recommend it.
</p>
<h2>Look at the neighbours</h2>
<p>
  Collect competitors’ logos and signs on one board, sorted by colour, lettering and symbol. What repeats is
  the language of the category. Keep enough of it to be understood, and depart from it in at least one visible
  way. Be wary of the symbols summoned whenever something must look Arab: the palm, the coffee pot, the arch.
  They can belong to a brand’s story, but alone they distinguish nobody.
</p>
<h2>From words to shapes</h2>
<p>
  List objects and actions connected with your sentence, and sketch each quickly in black. Try three routes:
  the name in distinctive lettering, a symbol beside the name, and a single initial. A new brand usually needs
  a readable name, because its symbol has not yet acquired meaning.
</p>
<img
  src="bookshop-logo.jpg"
  alt="The Warraq logo, with coloured pages fanning out above the name"
  width="1200"
  height="900"
/>
<p>
  This logo takes one action, leafing through pages, and makes a fan whose colours suggest variety. The name
  recalls the warraqs who copied and sold books, and the lettering has a Kufic character. Only colour
  separates the pages, however, so a one-ink version would need gaps to avoid becoming a solid mass.
</p>
<h2>Test before you polish</h2>
<ul>
  <li>Is it clear in one colour at 20 mm wide?</li>
  <li>Can someone sketch it roughly after a short look?</li>
  <li>Is the name read correctly, with no unfortunate meaning in another dialect?</li>
  <li>Does it resemble an existing mark in the same market?</li>
</ul>
<p>
  Run these tests on the rough drawing. Polish cannot rescue a weak idea, and the longer you spend on a
  sketch, the harder it is to abandon.
</p>
<blockquote>
  <p>A logo need not tell the whole story. It has to suit the story and be remembered.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Choose a local shop and write a positioning sentence that its rival could not use.</li>
  <li>Collect six competitors’ logos and identify three things that repeat.</li>
  <li>Sketch 20 small ideas in half an hour, using none of those three.</li>
  <li>Put two through the four tests, and post them with your sentence.</li>
</ol>
