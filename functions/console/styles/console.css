@import '../../src/web/base.css';
@import '../../src/web/components.css';
@import './controls.css';
@import './layout.css';
@import './review.css';
