<p>
  Sometimes a design seems to lean although everything in it is straight. Each element has a weight that the
  eye senses, and the weights have collected on one side. Once you can estimate that weight, a vague feeling
  becomes a specific change that you can try.
</p>
<h2>What makes an element heavy?</h2>
<ul>
  <li><strong>Area:</strong> other things being equal, large outweighs small.</li>
  <li><strong>Contrast:</strong> dark is heavy on a light ground, and light on a dark one.</li>
  <li><strong>Saturation:</strong> a small red spot can answer a wide field of grey.</li>
  <li><strong>Detail:</strong> pattern and dense text outweigh a plain surface.</li>
  <li><strong>Meaning:</strong> faces and readable words attract more attention than their size suggests.</li>
</ul>
<p>
  Position matters too. Imagine the page as a pair of scales: a small element near the edge can offset a large
  one near the centre. Treat this as an aid to looking, since it will not work as arithmetic.
</p>
<h2>Symmetry and asymmetry</h2>
<p>
  A symmetrical composition suggests stability and ceremony, as in a mosque portal, the opening pages of a
  manuscript or a diploma. Calligraphers took it furthest in muthanna, where a phrase faces its own
  reflection. Symmetry is easy to control, but can feel stiff when the subject calls for movement.
</p>
<p>
  An asymmetrical composition balances unlike things: a large quiet picture against a small sharp title, or a
  block of text against open space. It is livelier, and takes more attempts to settle.
</p>
<img
  src="sea-poster-portrait.jpg"
  alt="A poster with waves in its lower half and the Arabic word for sea opposite a small red sun"
  width="900"
  height="1200"
/>
<p>
  The waves give this poster a base. Above them the word sits to the right, answered by a small saturated sun
  near the left edge. Cover the sun with a finger and the weight slides to the right.
</p>
<h2>The centre you see and the centre you measure</h2>
<p>
  Software centres the bounding box, without knowing where the ink is concentrated. A play triangle looks
  off-centre in its circle until you nudge it towards its point. Arabic words show the same effect: one full
  of tall stems and another that hangs below the baseline need different positions when each stands alone in a
  logo. Centre automatically, then correct by eye.
</p>
<p>
  To see weight without the distraction of meaning, turn the work upside down or reduce it to the size of a
  stamp. You may still choose an uneasy composition for an uneasy subject, provided that you mean it.
</p>
<p>
  Check again whenever the format or language changes. A title that fills two lines in English may take one in
  Arabic and tip the balance.
</p>
<blockquote>
  <p>Empty space is part of the balance. Do not fill a corner just because it is empty.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>
    Cut a large circle, a small circle and a strip from black paper. Write one Arabic word on a fourth piece.
  </li>
  <li>Make three compositions: symmetrical, balanced without symmetry, and deliberately unbalanced.</li>
  <li>Photograph each, view it upside down and mark its centre of weight.</li>
  <li>Repair the third by moving one piece. Post it before and after, with a sentence on what changed.</li>
</ol>
